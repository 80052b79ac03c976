import type { FieldValues } from 'react-hook-form'

import SwitchRow from '@/components/common/SwitchRow'
import FieldMessage from '@/components/forms/FieldMessage'
import { type FieldProps, useField } from '@/hooks/useField'

const SwitchField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { value, setValue, errorMessage } = useField<Values, boolean>(props)
  return (
    <>
      <SwitchRow
        label={props.label}
        hint={props.hint}
        isDisabled={props.isDisabled}
        value={value}
        onChange={setValue}
      />
      <FieldMessage errorMessage={errorMessage} />
    </>
  )
}

export default SwitchField
