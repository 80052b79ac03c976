import { type UseFormReturn, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Chip from '@/components/common/Chip'
import Columns from '@/components/common/Columns'
import DateField from '@/components/forms/DateField'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { type DateRange, getPresetRange, RANGE_PRESETS } from '@/utils/dateRanges'

/** A start and an end date, with shortcuts for the usual periods. */
const DateRangeFields = ({ form: { control, setValue } }: { form: UseFormReturn<DateRange> }) => {
  const { time_zone } = useMembership()
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] })

  const selectRange = (range: DateRange) => {
    setValue('start_date', range.start_date)
    setValue('end_date', range.end_date)
  }

  return (
    <>
      <View style={styles.presets}>
        {RANGE_PRESETS.map((preset) => {
          const range = getPresetRange(preset, time_zone)
          return (
            <Chip
              key={preset}
              label={t(`reports.presets.${preset}`)}
              isSelected={range.start_date === startDate && range.end_date === endDate}
              onPress={() => selectRange(range)}
            />
          )
        })}
      </View>
      <Columns>
        <DateField control={control} name="start_date" label={t('reports.startDate')} maximumDate={endDate} />
        <DateField control={control} name="end_date" label={t('reports.endDate')} minimumDate={startDate} />
      </Columns>
    </>
  )
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
})

export default DateRangeFields
