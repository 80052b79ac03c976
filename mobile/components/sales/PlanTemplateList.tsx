import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Tile from '@/components/common/Tile'
import type { SalesListProps } from '@/components/sales/SalesList'
import { usePermission } from '@/context/MembershipContext'
import { useDeletePlanTemplate, usePlanTemplates } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import type { PlanTemplate } from '@/services/generated/api.schemas'
import { formatPercent } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

const PlanTemplateList = ({ header }: SalesListProps) => {
  const canManage = usePermission('manage_billing')
  const deletion = useDeletePlanTemplate()
  const [selectedTemplate, setSelectedTemplate] = useState<PlanTemplate | null>(null)
  return (
    <>
      <PagedList
        query={usePlanTemplates()}
        header={header}
        renderRow={(template) => (
          <ListRow
            title={template.name}
            subtitle={joinDetails(
              ...template.stages.map(({ name, percent }) => `${name} ${formatPercent(percent, 2)}`),
            )}
            leading={<Tile icon="content-copy" />}
            trailing={
              canManage && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('sales.templates.delete', { name: template.name })}
                  onPress={() => setSelectedTemplate(template)}
                />
              )
            }
          />
        )}
        emptyState={{
          icon: 'content-copy',
          title: t('sales.templates.emptyTitle'),
          message: t('sales.templates.empty'),
        }}
      />
      {selectedTemplate && (
        <ConfirmDialog
          isDestructive
          title={t('sales.templates.delete', { name: selectedTemplate.name })}
          message={t('sales.templates.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutateAsync(selectedTemplate.id)}
          onClose={() => setSelectedTemplate(null)}
        />
      )}
    </>
  )
}

export default PlanTemplateList
