import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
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

/** The system's picker, open while mounted. Android shows its own dialog; iOS needs a container. */
const DatePicker = ({ title, initialValue, onSelect, onClose, ...options }: DatePickerProps) => {
  const { colors, isDark } = useTheme()
  const [value, setValue] = useState(initialValue)

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...options}
        value={value}
        onValueChange={(_, date) => onSelect(date)}
        onDismiss={onClose}
      />
    )
  }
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

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})

export default DatePicker
