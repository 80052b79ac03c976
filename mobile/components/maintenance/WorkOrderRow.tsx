import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { formatSlaDuration } from '@/components/maintenance/sla'
import {
  CATEGORY_ICONS,
  getQuoteBadge,
  getUrgencyBadge,
  getWorkOrderBadge,
  isOpenOrder,
} from '@/components/maintenance/workOrderLabels'
import { usePermission } from '@/context/MembershipContext'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { WorkOrder } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface WorkOrderRowProps {
  order: WorkOrder
}

const describeTimeLeft = (order: WorkOrder, nowMs: number): Partial<ListRowProps> => {
  const remainingMs = Date.parse(order.sla_due_at) - nowMs
  const duration = formatSlaDuration(remainingMs)
  return remainingMs < 0
    ? { value: t('maintenance.sla.late', { duration }), valueColor: 'danger' }
    : { valueCaption: t('maintenance.sla.left', { duration }) }
}

const WorkOrderRow = ({ order }: WorkOrderRowProps) => {
  const navigation = useAppNavigation()
  const isResident = usePermission('request_maintenance')
  const nowMs = useCurrentTime()
  const urgencyBadge = getUrgencyBadge(order)
  const flags = joinDetails(
    urgencyBadge?.label,
    order.is_stalled && !isResident && t('maintenance.stalledLabel'),
  )
  const summary =
    isOpenOrder(order) && !isResident
      ? describeTimeLeft(order, nowMs)
      : { value: order.cost ? formatMoney(order.cost, order.currency) : undefined }
  return (
    <ListRow
      title={order.title}
      subtitle={joinDetails(getUnitName(order), flags || formatShortDate(order.created_at))}
      leading={<Tile icon={CATEGORY_ICONS[order.category]} tone={urgencyBadge?.tone} />}
      badge={
        order.status === 'quoting' && order.own_quote_status
          ? getQuoteBadge(order.own_quote_status)
          : getWorkOrderBadge(order)
      }
      {...summary}
      onPress={() => navigation.push('WorkOrder', { id: order.id })}
    />
  )
}

export default WorkOrderRow
