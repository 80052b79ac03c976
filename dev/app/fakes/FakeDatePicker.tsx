import { parse } from 'date-fns/parse'
import { TextInput } from 'react-native'

import type { DatePickerProps } from '@/adapters/DatePicker'

/** Takes YYYY-MM-DD or HH:mm as text. */
const FakeDatePicker = ({ mode, initialValue, onSelect }: DatePickerProps) => (
  <TextInput
    aria-label="Date picker"
    onChangeText={(text) => onSelect(parse(text, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', initialValue))}
  />
)

export default FakeDatePicker
