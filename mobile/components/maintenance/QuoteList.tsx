import type { BadgeProps } from '@/components/common/Badge'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import Touchable from '@/components/common/Touchable'
import { getQuoteBadge } from '@/components/maintenance/workOrderLabels'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { Quote, WorkOrderDetail } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'

interface QuoteListProps {
  order: WorkOrderDetail
  selectedId: string | undefined
  onSelect: (quoteId: string) => void
}

const QuoteList = ({ order, selectedId, onSelect }: QuoteListProps) => {
  const isVendor = usePermission('perform_jobs')
  if (order.quotes.length === 0) {
    return null
  }
  // The server sorts quotes by ascending amount.
  const [lowestQuote, secondQuote] = order.quotes.filter(({ status }) => status === 'pending')
  const lowestBadge: BadgeProps = { label: t('maintenance.quotes.lowest'), tone: 'success' }

  const renderQuote = (quote: Quote) => {
    const row = {
      title: quote.vendor_name,
      subtitle: quote.note,
      value: quote.amount ? formatMoney(quote.amount, order.currency) : undefined,
    }
    if (quote.status !== 'pending' || !order.allowed_actions.includes('approve_quote')) {
      const badge = getQuoteBadge(quote.status)
      return (
        <ListRow
          key={quote.id}
          {...row}
          leading={<Tile icon="tag-outline" tone={badge.tone} />}
          badge={badge}
        />
      )
    }
    const isSelected = quote.id === selectedId
    return (
      <Touchable key={quote.id} role="radio" aria-checked={isSelected} onPress={() => onSelect(quote.id)}>
        <ListRow
          {...row}
          leading={
            <Tile
              icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              tone={isSelected ? 'info' : 'neutral'}
            />
          }
          badge={secondQuote && quote.amount === lowestQuote?.amount ? lowestBadge : undefined}
        />
      </Touchable>
    )
  }

  return (
    <>
      <SectionHeader title={t(isVendor ? 'maintenance.quotes.own' : 'maintenance.quotes.title')} />
      <RowCard>{order.quotes.map(renderQuote)}</RowCard>
    </>
  )
}

export default QuoteList
