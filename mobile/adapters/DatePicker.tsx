import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

import Button from '@/components/common/Button'
import Sheet from '@/components/common/Sheet'
import { getLanguageTag, t } from '@/lang/i18n'
import { useTheme } from '@/theme/ThemeContext'

export interface DatePickerProps {
  title: string
  mode: 'date' | 'time'
  initialValue: Date
  minimumDate?: Date
  maximumDate?: Date
  onSelect: (value: Date) => void
  onClose: () => void
}

// The library's component would reopen the dialog at each render, which discards the date being chosen.
const AndroidDatePicker = ({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_, date) => onSelect(date),
      onDismiss: onClose,
    }),
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}

const IosDatePicker = ({ title, initialValue, onSelect, onClose, ...options }: DatePickerProps) => {
  const { colors, isDark } = useTheme()
  const [value, setValue] = useState(initialValue)

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onSelect(value)} />}
    >
      <DateTimePicker
        {...options}
        value={value}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        locale={getLanguageTag()}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_, date) => setValue(date)}
      />
    </Sheet>
  )
}

/** The system's picker, open while mounted. */
const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})

export default DatePicker
