import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import type { ChoiceProps } from '@/utils/options'

interface FilterChipsProps<Value extends string> extends ChoiceProps<Value> {
  isWrapping?: boolean
}

const FilterChips = <Value extends string>({
  options,
  value,
  onChange,
  isWrapping,
}: FilterChipsProps<Value>) => (
  <ChipRow isWrapping={isWrapping}>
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
