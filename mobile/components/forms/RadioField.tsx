import type { FieldValues } from 'react-hook-form'

import Icon, { type IconName } from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import FieldMessage from '@/components/forms/FieldMessage'
import { type FieldProps, useField } from '@/hooks/useField'
import type { Tone } from '@/theme/colors'
import type { Option } from '@/utils/options'

interface RadioFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: (Option & { icon?: IconName; tone?: Tone })[]
}

/** For a few options that each need a description. */
const RadioField = <Values extends FieldValues>({ options, ...props }: RadioFieldProps<Values>) => {
  const { value, setValue, errorMessage } = useField<Values, string>(props)
  return (
    <>
      <SectionHeader title={props.label} />
      <RowCard>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <Tile icon={option.icon} tone={option.tone} />}
            isSelected={option.value === value}
            trailing={option.value !== value && <Icon name="circle-outline" color="outline" />}
            onPress={() => setValue(option.value)}
          />
        ))}
      </RowCard>
      <FieldMessage hint={props.hint} errorMessage={errorMessage} />
    </>
  )
}

export default RadioField
