import { useState } from 'react'

import ActionMenu from '@/components/common/ActionMenu'
import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import { usePermission } from '@/context/MembershipContext'
import { useEndBudget } from '@/hooks/api/associations'
import { useAppForm } from '@/hooks/useAppForm'
import { useShareDownload, useSharePdf } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { Budget } from '@/services/generated/api.schemas'
import { downloadBudgetStatementCsv, getBudgetStatement } from '@/services/generated/budgets'

const EndBudgetSheet = ({ budget, onClose }: { budget: Budget; onClose: () => void }) => {
  const ending = useEndBudget(budget.id)
  const form = useAppForm({ draftKey: `endBudget:${budget.id}`, defaultValues: { end_date: '' } })
  const title = t('associations.budget.end')
  return (
    <FormSheet
      isDestructive
      title={title}
      message={t('associations.budget.endMessage')}
      form={form}
      submitLabel={title}
      onSubmit={ending.mutateAsync}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="end_date"
        label={t('charges.lastDay')}
        maximumDate={budget.end_date}
      />
    </FormSheet>
  )
}

const BudgetActions = ({ budget }: { budget: Budget }) => {
  const canManage = usePermission('manage_billing')
  const canExport = usePermission('view_finances')
  const sharePdf = useSharePdf()
  const shareDownload = useShareDownload()
  const [isEnding, setIsEnding] = useState(false)
  const label = t('associations.budget.actuals')

  const shareCsv = () =>
    shareDownload.mutate({
      fetchFile: (options) => downloadBudgetStatementCsv(budget.id, options),
      fileName: `${label} ${budget.start_date} ${budget.end_date}.csv`,
      mimeType: 'text/csv',
    })

  return (
    <>
      <ActionMenu
        title={t('associations.budget.title')}
        actions={[
          canExport && {
            label,
            description: t('reports.formats.pdf'),
            icon: 'file-pdf-box',
            onPress: () => sharePdf.mutate((options) => getBudgetStatement(budget.id, options)),
          },
          canExport && {
            label,
            description: t('reports.formats.csv'),
            icon: 'file-table-outline',
            onPress: shareCsv,
          },
          canManage &&
            budget.start_date <= budget.end_date && {
              label: t('associations.budget.end'),
              icon: 'calendar-remove-outline',
              isDestructive: true,
              onPress: () => setIsEnding(true),
            },
        ]}
      />
      {isEnding && <EndBudgetSheet budget={budget} onClose={() => setIsEnding(false)} />}
    </>
  )
}

export default BudgetActions
