import { getPayerName } from '@/components/billing/billingLabels'
import AttachmentSection from '@/components/common/AttachmentSection'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Tile from '@/components/common/Tile'
import ReceiptRow from '@/components/dues/ReceiptRow'
import { getReportBadge } from '@/components/dues/reportLabels'
import ReportReview from '@/components/dues/ReportReview'
import WithdrawReportButton from '@/components/dues/WithdrawReportButton'
import { usePermission } from '@/context/MembershipContext'
import { usePaymentReport } from '@/hooks/api/dues'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { PaymentReportDetail } from '@/services/generated/api.schemas'
import { formatDate, formatDateTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

const ReportDetails = ({ report }: { report: PaymentReportDetail }) => {
  const isPending = report.status === 'pending'
  const canReview = usePermission('record_payments') && isPending
  const canWithdraw = usePermission('view_own_account') && isPending
  const openRecord = useOpenRecord()
  const receipt = report.payment ?? report.matching_payment

  return (
    <Screen title={t('dues.report.title')} footer={canReview && <ReportReview report={report} />}>
      <ScrollBody>
        <Card>
          <Headline
            label={t('dues.report.reportedOn', { date: formatDateTime(report.created_at) })}
            value={formatMoney(report.amount, report.currency)}
            badge={getReportBadge(report.status)}
          />
          {report.status === 'declined' && <Notice tone="danger" message={report.decline_reason} />}
          {canWithdraw && <Notice message={t('dues.report.pending')} />}
          {report.matching_payment && <Notice tone="warning" message={t('dues.report.alreadyRecorded')} />}
        </Card>
        <RowCard>
          {receipt && <ReceiptRow payment={receipt} />}
          <ListRow
            title={getPayerName(report)}
            subtitle={getUnitName(report)}
            leading={<Tile label={report.unit_label} />}
            onPress={openRecord('billing_account', report.billing_account)}
          />
          <DetailRow label={t('billing.date')} value={formatDate(report.date)} />
          <DetailRow label={t('billing.method')} value={t(`billing.methods.${report.method}`)} />
          {report.reference !== '' && <DetailRow label={t('billing.reference')} value={report.reference} />}
        </RowCard>
        {report.proof && <AttachmentSection title={t('dues.report.proof')} media={report.proof} />}
        {canWithdraw && <WithdrawReportButton reportId={report.id} />}
      </ScrollBody>
    </Screen>
  )
}

const PaymentReportScreen = ({ route }: RouteProps<'PaymentReport'>) => (
  <QueryScreen title={t('dues.report.title')} query={usePaymentReport(route.params.id)}>
    {(report) => <ReportDetails report={report} />}
  </QueryScreen>
)

export default PaymentReportScreen
