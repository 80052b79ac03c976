import { useState } from 'react'

import LedgerExportSheet from '@/components/accounts/LedgerExportSheet'
import PeriodChip from '@/components/accounts/PeriodChip'
import ProfitReport from '@/components/accounts/ProfitReport'
import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import { usePermission } from '@/context/MembershipContext'
import type { ReportScope } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { DateRange } from '@/utils/dateRanges'

interface ProfitSectionProps {
  scope: ReportScope
  subject: string
  initialRange: DateRange
}

/** The profit and loss of a property or unit, with its own period and statement. */
const ProfitSection = ({ scope, subject, initialRange }: ProfitSectionProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_finances')
  const [range, setRange] = useState(initialRange)
  const [isExporting, setIsExporting] = useState(false)
  return (
    <>
      <ChipRow>
        <PeriodChip value={range} onChange={setRange} />
        <Chip icon="tray-arrow-up" label={t('reports.statement')} onPress={() => setIsExporting(true)} />
        {canManage && !scope.unit && (
          <Chip
            icon="plus"
            label={t('accounts.expense.add')}
            onPress={() => navigation.navigate('NewExpense', { propertyId: scope.property })}
          />
        )}
      </ChipRow>
      <ProfitReport params={{ ...scope, ...range }} subject={subject} />
      {isExporting && (
        <LedgerExportSheet
          scope={scope}
          subject={subject}
          initialRange={range}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  )
}

export default ProfitSection
