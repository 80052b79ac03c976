import type { FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import SectionHeader from '@/components/common/SectionHeader'
import Touchable from '@/components/common/Touchable'
import DayCircle from '@/components/devices/DayCircle'
import { formatWeekday, ISO_WEEKDAYS } from '@/components/devices/weekdays'
import FieldMessage from '@/components/forms/FieldMessage'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { TOUCH_TARGET } from '@/theme/layout'

/** Its form value is a list of ISO weekdays. */
const DaysField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const {
    value: days,
    setValue,
    errorMessage,
  } = useField<Values, number[]>(props, {
    requiredMessage: t('devices.schedules.chooseDay'),
  })
  const toggleDay = (day: number) =>
    setValue(days.includes(day) ? days.filter((otherDay) => otherDay !== day) : [...days, day])

  return (
    <>
      <SectionHeader title={props.label} />
      <View style={styles.days}>
        {ISO_WEEKDAYS.map((day) => (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={formatWeekday(day, 'long')}
            aria-checked={days.includes(day)}
            onPress={() => toggleDay(day)}
            style={styles.day}
          >
            <DayCircle day={day} isSelected={days.includes(day)} />
          </Touchable>
        ))}
      </View>
      <FieldMessage errorMessage={errorMessage} />
    </>
  )
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
  },
})

export default DaysField
