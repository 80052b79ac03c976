import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import Card from '@/components/common/Card'
import Icon from '@/components/common/Icon'
import PhotoGrid from '@/components/common/PhotoGrid'
import StackedBar from '@/components/common/StackedBar'
import RequestProgress from '@/components/maintenance/RequestProgress'
import { summarizeSla } from '@/components/maintenance/sla'
import { getWorkOrderBadge, getUrgencyBadge, isOpenOrder } from '@/components/maintenance/workOrderLabels'
import { usePermission } from '@/context/MembershipContext'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import type { WorkOrderDetail } from '@/services/generated/api.schemas'
import { formatDateTime } from '@/utils/dates'

const BAR_COLORS = { success: 'chartPaid', warning: 'chartDue', danger: 'chartOverdue' } as const

interface WorkOrderSummaryProps {
  order: WorkOrderDetail
}

const WorkOrderSummary = ({ order }: WorkOrderSummaryProps) => {
  const isResident = usePermission('request_maintenance')
  const nowMs = useCurrentTime()
  const sla = isResident ? null : summarizeSla(order, nowMs)
  const urgencyBadge = getUrgencyBadge(order)
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.group}>
          <Badge {...getWorkOrderBadge(order)} />
          {urgencyBadge && <Badge {...urgencyBadge} />}
        </View>
        {sla && (
          <View style={styles.group}>
            <Icon name="timer-outline" size={17} color={sla.tone} />
            <AppText variant="control" color={sla.tone} style={styles.shrinking}>
              {sla.label}
            </AppText>
          </View>
        )}
        {isResident && isOpenOrder(order) && !order.is_late && (
          <AppText variant="secondary">
            {t('maintenance.expectedBy', { date: formatDateTime(order.sla_due_at) })}
          </AppText>
        )}
      </View>
      {sla && sla.elapsedFraction !== null && (
        <StackedBar
          summary={sla.label}
          segments={[
            { weight: sla.elapsedFraction, color: BAR_COLORS[sla.tone] },
            { weight: 1 - sla.elapsedFraction, color: 'neutralFill' },
          ]}
        />
      )}
      {isResident && <RequestProgress status={order.status} />}
      <AppText selectable>{order.description}</AppText>
      <PhotoGrid photos={order.photos} />
    </Card>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
})

export default WorkOrderSummary
