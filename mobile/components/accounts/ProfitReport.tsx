import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import ProfitBreakdown from '@/components/accounts/ProfitBreakdown'
import ProfitByLocation from '@/components/accounts/ProfitByLocation'
import ProfitCard from '@/components/accounts/ProfitCard'
import type { ProfitProps } from '@/components/accounts/useOpenLedger'
import AppText from '@/components/common/AppText'
import QueryView from '@/components/common/QueryView'
import StateView, { type StateViewProps } from '@/components/common/StateView'
import { useProfitAndLoss } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import { formatDateRange } from '@/utils/dateRanges'

interface ProfitReportProps extends Omit<ProfitProps, 'report'> {
  emptyActions?: StateViewProps['actions']
}

const ProfitReport = ({ emptyActions, ...props }: ProfitReportProps) => (
  <QueryView query={useProfitAndLoss(props.params)}>
    {(report) =>
      report.categories.length === 0 ? (
        <>
          <CurrencyNotices report={report} />
          <StateView
            icon="chart-bar"
            title={t('accounts.emptyTitle')}
            message={t('accounts.empty')}
            actions={emptyActions}
          />
        </>
      ) : (
        <>
          <ProfitCard report={report} {...props} />
          <CurrencyNotices report={report} />
          <ProfitByLocation report={report} {...props} />
          <ProfitBreakdown report={report} {...props} />
          <AppText variant="caption">
            {t('accounts.basis', { period: formatDateRange(report.previous) })}
          </AppText>
        </>
      )
    }
  </QueryView>
)

export default ProfitReport
