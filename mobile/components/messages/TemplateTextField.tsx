import { useRef, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Chip from '@/components/common/Chip'
import FramedInput from '@/components/forms/FramedInput'
import { getVariableLabel, VARIABLES } from '@/components/messages/templateVariables'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'

interface Selection {
  start: number
  end: number
}

/** A multiline field with chips that insert a variable at the cursor. */
const TemplateTextField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { value, setValue, errorMessage, registerInput } = useField<Values, string>(props)
  const lastSelection = useRef<Selection | null>(null)
  // The selection is controlled only after an insertion: controlling it while typing moves the cursor on Android.
  const [forcedSelection, setForcedSelection] = useState<Selection>()

  const insertVariable = (variable: string) => {
    const { start, end } = lastSelection.current ?? { start: value.length, end: value.length }
    const prefix = `${value.slice(0, start)}{{${variable}}}`
    lastSelection.current = { start: prefix.length, end: prefix.length }
    setValue(prefix + value.slice(end))
    setForcedSelection(lastSelection.current)
  }
  return (
    <View style={styles.field}>
      <FramedInput
        multiline
        ref={registerInput}
        label={props.label}
        hint={props.hint ?? t('messages.variableHint')}
        errorMessage={errorMessage}
        value={value}
        selection={forcedSelection}
        onChangeText={(text) => {
          setForcedSelection(undefined)
          setValue(text)
        }}
        onSelectionChange={({ nativeEvent }) => {
          lastSelection.current = nativeEvent.selection
          setForcedSelection(undefined)
        }}
        style={!props.isOptional && styles.tallInput}
      />
      <View style={styles.chips}>
        {VARIABLES.map((variable) => (
          <Chip key={variable} label={getVariableLabel(variable)} onPress={() => insertVariable(variable)} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  tallInput: { minHeight: 160 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})

export default TemplateTextField
