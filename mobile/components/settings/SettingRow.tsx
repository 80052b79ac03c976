import { type ReactNode, useState } from 'react'

import type { IconName } from '@/components/common/Icon'
import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import type { Tone } from '@/theme/colors'

interface SettingRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'badge'> {
  icon: IconName
  tone?: Tone
  /** Renders the sheet or dialog that the row opens. */
  children: (onClose: () => void) => ReactNode
}

const SettingRow = ({ icon, tone, children, ...rowProps }: SettingRowProps) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow {...rowProps} leading={<Tile icon={icon} tone={tone} />} onPress={() => setIsOpen(true)} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  )
}

export default SettingRow
