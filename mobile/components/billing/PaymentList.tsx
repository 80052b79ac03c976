import type { BillingListProps } from '@/components/billing/billingSegments'
import PaymentRow from '@/components/billing/PaymentRow'
import PagedList from '@/components/common/PagedList'
import PendingWrites from '@/components/offline/PendingWrites'
import { QUEUED_PAYMENTS_ID, usePayments } from '@/hooks/api/payments'
import { t } from '@/lang/i18n'
import { formatDate } from '@/utils/dates'

const PaymentList = ({ header, filter, floatingAction }: BillingListProps) => (
  <PagedList
    query={usePayments(filter)}
    header={
      <>
        {header}
        <PendingWrites recordId={QUEUED_PAYMENTS_ID} />
      </>
    }
    renderRow={(payment) => <PaymentRow payment={payment} />}
    getSection={({ date }) => ({ title: formatDate(date) })}
    isFiltered={!!filter.search}
    floatingAction={floatingAction}
    emptyState={{
      icon: 'cash-multiple',
      title: t('billing.noPaymentsTitle'),
      message: t('billing.noPayments'),
    }}
  />
)

export default PaymentList
