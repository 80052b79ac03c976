import { useState } from 'react'

import type { IconName } from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import OptionSheet from '@/components/forms/OptionSheet'
import type { ChoiceProps } from '@/utils/options'

interface OptionRowProps<Value extends string> extends ChoiceProps<Value> {
  title: string
  icon: IconName
}

const OptionRow = <Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <RowCard>
        <ListRow
          title={title}
          subtitle={options.find((option) => option.value === value)?.label}
          leading={<Tile icon={icon} />}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default OptionRow
