import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import Touchable from '@/components/common/Touchable'
import DayCircle from '@/components/devices/DayCircle'
import { formatWeekday, ISO_WEEKDAYS } from '@/components/devices/weekdays'
import { t } from '@/lang/i18n'
import type { DeviceSchedule } from '@/services/generated/api.schemas'
import { formatTimeOfDay } from '@/utils/timeOfDay'

interface ScheduleRowProps {
  schedule: DeviceSchedule
  onPress?: () => void
}

const ScheduleRow = ({ schedule, onPress }: ScheduleRowProps) => {
  const title = t(schedule.action === 'on' ? 'devices.schedules.deviceOn' : 'devices.schedules.deviceOff', {
    name: schedule.device_name,
  })
  const time = formatTimeOfDay(schedule.time)
  const pausedLabel = schedule.is_paused && t('devices.schedules.paused')
  const dayNames = schedule.days.map((day) => formatWeekday(day, 'long'))
  const rowProps = {
    'aria-label': [title, time, ...dayNames, pausedLabel].filter(Boolean).join(', '),
    style: styles.schedule,
  }
  const content = (
    <>
      <View style={styles.line}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        {!!pausedLabel && <Badge label={pausedLabel} tone="neutral" />}
        <AppText isTabular variant="strong">
          {time}
        </AppText>
      </View>
      <View style={styles.line}>
        {ISO_WEEKDAYS.map((day) => (
          <DayCircle key={day} day={day} isSelected={schedule.days.includes(day)} />
        ))}
      </View>
    </>
  )

  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  schedule: { gap: 10, padding: 16 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
})

export default ScheduleRow
