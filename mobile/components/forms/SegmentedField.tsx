import type { FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import SegmentedControl from '@/components/common/SegmentedControl'
import FieldMessage from '@/components/forms/FieldMessage'
import { type FieldProps, useField } from '@/hooks/useField'
import type { Option } from '@/utils/options'

interface SegmentedFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option[]
}

/** For a few options that explain themselves: only screen readers get the label. */
const SegmentedField = <Values extends FieldValues>({ options, ...props }: SegmentedFieldProps<Values>) => {
  const { value, setValue, errorMessage } = useField<Values, string>(props)
  return (
    <View role="group" aria-label={props.label} style={styles.field}>
      <SegmentedControl options={options} value={value} onChange={setValue} />
      <FieldMessage hint={props.hint} errorMessage={errorMessage} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4, paddingTop: 4 },
})

export default SegmentedField
