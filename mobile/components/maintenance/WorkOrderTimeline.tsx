import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Timeline, { type TimelineItem } from '@/components/common/Timeline'
import { t } from '@/lang/i18n'
import type { TimelineEntry, WorkOrderAction, WorkOrderDetail } from '@/services/generated/api.schemas'
import { CONTROL_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { formatDateTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const MARKERS: Partial<Record<WorkOrderAction, TimelineItem['marker']>> = {
  comment: { icon: 'comment-text-outline', color: 'primary' },
  change_sla: { icon: 'timer-outline', color: 'textSecondary' },
  decline_quote: { icon: 'minus-circle', color: 'outline' },
  unassign: { icon: 'restore', color: 'warning' },
  reopen: { icon: 'restore', color: 'warning' },
  reject: { icon: 'close-circle', color: 'danger' },
  cancel: { icon: 'close-circle', color: 'danger' },
}

interface WorkOrderTimelineProps {
  order: WorkOrderDetail
}

/** The steps and comments of `order`, newest first. */
const WorkOrderTimeline = ({ order }: WorkOrderTimelineProps) => {
  const { colors } = useTheme()

  const buildItem = (entry: TimelineEntry): TimelineItem => {
    const isRestrictedComment = entry.action === 'comment' && entry.audience !== 'shared'
    return {
      id: entry.id,
      title: joinDetails(
        entry.title,
        isRestrictedComment && t(`maintenance.comments.audiences.${entry.audience}`),
      ),
      subtitle: joinDetails(entry.actor_name, formatDateTime(entry.created_at)),
      marker: MARKERS[entry.action],
      value: entry.amount && formatMoney(entry.amount, order.currency),
      content: !!entry.note && (
        <View style={[styles.note, { backgroundColor: colors.background }]}>
          <AppText selectable>{entry.note}</AppText>
        </View>
      ),
    }
  }
  return <Timeline items={order.timeline.map(buildItem).reverse()} />
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: CONTROL_RADIUS },
})

export default WorkOrderTimeline
