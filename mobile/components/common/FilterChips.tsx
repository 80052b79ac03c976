import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import type { ChoiceProps } from '@/utils/options'

const FilterChips = <Value extends string>({ options, value, onChange }: ChoiceProps<Value>) => (
  <ChipRow>
    {options.map((option) => (
      <Chip
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
)

export default FilterChips
