import { describeDueDate, getStatusBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import type { QueryState } from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import { getErrorMessage } from '@/services/apiErrors'
import type { Invoice } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface InvoiceSectionProps {
  title: string
  query: QueryState<Invoice[]>
  hasUnitName: boolean
}

const InvoiceSection = ({ title, query, hasUnitName }: InvoiceSectionProps) => {
  const openRecord = useOpenRecord()
  const invoices = query.data ?? []
  if (query.error && !query.data) {
    return (
      <>
        <SectionHeader title={title} />
        <Notice
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      </>
    )
  }
  if (invoices.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowCard>
        {invoices.map((invoice) => (
          <ListRow
            key={invoice.id}
            title={invoice.title}
            subtitle={joinDetails(hasUnitName && getUnitName(invoice), describeDueDate(invoice.due_date))}
            leading={<Tile icon="calendar-blank-outline" tone={getStatusBadge(invoice.status).tone} />}
            value={formatMoney(invoice.outstanding_amount, invoice.currency)}
            badge={getStatusBadge(invoice.status)}
            onPress={openRecord('invoice', invoice.id)}
          />
        ))}
      </RowCard>
    </>
  )
}

export default InvoiceSection
