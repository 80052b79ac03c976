import { useState } from 'react'

import AppBarButton from '@/components/common/AppBarButton'
import type { IconName } from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import Sheet from '@/components/common/Sheet'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'

export interface MenuAction {
  label: string
  description?: string
  icon: IconName
  isDestructive?: boolean
  onPress: () => void
}

interface ActionMenuProps {
  title: string
  /** False entries are left out, so that a condition can be written inline. */
  actions: (MenuAction | false)[]
}

/** The app bar's overflow button and its sheet. It renders nothing without actions. */
const ActionMenu = ({ title, actions }: ActionMenuProps) => {
  const [isOpen, setIsOpen] = useState(false)
  const availableActions = actions.filter((action) => action !== false)
  if (availableActions.length === 0) {
    return null
  }

  const runAction = (action: MenuAction) => {
    setIsOpen(false)
    action.onPress()
  }
  return (
    <>
      <AppBarButton icon="dots-vertical" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {availableActions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              leading={<Tile icon={action.icon} tone={action.isDestructive ? 'danger' : 'info'} />}
              trailing={null}
              onPress={() => runAction(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  )
}

export default ActionMenu
