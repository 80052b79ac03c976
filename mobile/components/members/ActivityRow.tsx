import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Tile from '@/components/common/Tile'
import Touchable from '@/components/common/Touchable'
import { ACTIVITY_SUBJECTS } from '@/components/members/activitySubjects'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { ActivityEntry } from '@/services/generated/api.schemas'
import { formatTime } from '@/utils/dates'
import { attachMinusSigns } from '@/utils/text'

/** Unlike a ListRow, it never shortens its sentence. */
const ActivityRow = ({ entry }: { entry: ActivityEntry }) => {
  const openTarget = useOpenRecord()(entry.target_type, entry.target_id)
  const subject = ACTIVITY_SUBJECTS.find(({ recordTypes }) => recordTypes.includes(entry.target_type))
  const content = (
    <View style={styles.row}>
      <Tile icon={subject?.icon ?? 'history'} tone={entry.member ? 'info' : 'neutral'} />
      <View style={styles.texts}>
        <AppText>{attachMinusSigns(entry.text)}</AppText>
        <AppText variant="secondary">{formatTime(entry.created_at)}</AppText>
      </View>
    </View>
  )
  return openTarget ? <Touchable onPress={openTarget}>{content}</Touchable> : content
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1 },
})

export default ActivityRow
