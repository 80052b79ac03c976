import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { getReportBadge } from '@/components/dues/reportLabels'
import { usePaymentReports } from '@/hooks/api/dues'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import { formatShortDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

/** The reports that await an answer, and the latest one if it was declined and money is still owed. */
const ReportedPayments = ({ hasBalance }: { hasBalance: boolean }) => {
  const openRecord = useOpenRecord()
  const reports = usePaymentReports({}).data?.filter(
    ({ status }, index) => status === 'pending' || (status === 'declined' && index === 0 && hasBalance),
  )
  return (
    <RowCard>
      {reports?.map((report) => (
        <ListRow
          key={report.id}
          title={t('dues.report.title')}
          subtitle={joinDetails(formatShortDate(report.date), report.decline_reason)}
          leading={<Tile icon="check-decagram-outline" tone={getReportBadge(report.status).tone} />}
          value={formatMoney(report.amount, report.currency)}
          badge={getReportBadge(report.status)}
          onPress={openRecord('payment_report', report.id)}
        />
      ))}
    </RowCard>
  )
}

export default ReportedPayments
