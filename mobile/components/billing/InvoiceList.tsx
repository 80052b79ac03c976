import { useState } from 'react'

import RatePendingNotice from '@/components/accounts/RatePendingNotice'
import type { BillingListProps } from '@/components/billing/billingSegments'
import InvoiceRow from '@/components/billing/InvoiceRow'
import FilterChips from '@/components/common/FilterChips'
import PagedList from '@/components/common/PagedList'
import { usePermission } from '@/context/MembershipContext'
import { useInvoices, useInvoiceSummary } from '@/hooks/api/invoices'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Invoice } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { formatNumber } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

const STATUS_FILTERS = ['open', 'overdue', 'partial', 'scheduled', 'paid', 'void'] as const

type StatusFilter = (typeof STATUS_FILTERS)[number]

const InvoiceList = ({ header, filter, floatingAction }: BillingListProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_billing')
  const [status, setStatus] = useState<StatusFilter>('open')
  // A search looks through every status.
  const invoices = useInvoices(
    filter.search ? { ...filter, ordering: 'newest_due_first' } : { ...filter, status },
  )
  const summary = useInvoiceSummary({ property: filter.property }).data
  const hasSections = !filter.search && (status === 'open' || status === 'overdue')

  const getFilterLabel = (value: StatusFilter) => {
    const invoiceCount = value === 'paid' || value === 'void' ? 0 : summary?.[value].invoice_count
    const label = t(`billing.statuses.${value}`)
    return invoiceCount ? `${label} ${formatNumber(invoiceCount)}` : label
  }
  const getSection = (invoice: Invoice) => {
    const isOverdue = invoice.status === 'overdue'
    const total = isOverdue ? summary?.overdue : summary?.in_grace
    return {
      title: t(isOverdue ? 'billing.statuses.overdue' : 'billing.statuses.due'),
      value: total && formatMoney(total.outstanding_amount, total.currency),
    }
  }

  return (
    <PagedList
      query={invoices}
      header={
        <>
          {header}
          {!filter.search && (
            <FilterChips
              options={buildOptions(STATUS_FILTERS, getFilterLabel)}
              value={status}
              onChange={setStatus}
            />
          )}
          {hasSections && !!summary?.open.rate_pending_count && (
            <RatePendingNotice message={t('home.ratePending', { count: summary.open.rate_pending_count })} />
          )}
        </>
      }
      renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
      getSection={hasSections ? getSection : undefined}
      isFiltered={!!filter.search}
      floatingAction={floatingAction}
      emptyState={{
        icon: 'receipt-text-outline',
        title: t(status === 'open' ? 'billing.nothingOpenTitle' : 'billing.noInvoicesTitle'),
        message: t('billing.noInvoices'),
        actions: [
          canManage && {
            icon: 'calendar-plus',
            label: t('charges.add'),
            onPress: () => navigation.navigate('NewCharge'),
          },
        ],
      }}
    />
  )
}

export default InvoiceList
