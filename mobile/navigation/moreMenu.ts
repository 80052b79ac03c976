import type { IconName } from '@/components/common/Icon'
import type { TranslationKey } from '@/lang/i18n'
import type { PlainRouteName } from '@/navigation/types'
import type { Membership, Permission } from '@/services/generated/api.schemas'

interface MenuItem {
  route: PlainRouteName
  title: TranslationKey
  description: TranslationKey
  icon: IconName
  permission?: Permission
}

interface MenuSection {
  title: TranslationKey
  items: MenuItem[]
}

const SECTIONS: MenuSection[] = [
  {
    title: 'navigation.sections.money',
    items: [
      {
        route: 'Accounts',
        title: 'accounts.title',
        description: 'accounts.description',
        icon: 'chart-bar',
        permission: 'view_finances',
      },
      {
        route: 'PaymentPlans',
        title: 'sales.title',
        description: 'sales.description',
        icon: 'stairs-up',
        permission: 'view_billing',
      },
      {
        route: 'Association',
        title: 'associations.title',
        description: 'associations.description',
        icon: 'home-group',
        permission: 'view_billing',
      },
    ],
  },
  {
    title: 'navigation.sections.buildings',
    items: [
      {
        route: 'Leases',
        title: 'leases.menuTitle',
        description: 'leases.menuDescription',
        icon: 'file-sign',
        permission: 'view_leases',
      },
      {
        route: 'Messages',
        title: 'navigation.messages',
        description: 'messages.description',
        icon: 'bullhorn-outline',
        permission: 'send_messages',
      },
      {
        route: 'Devices',
        title: 'devices.title',
        description: 'devices.description',
        icon: 'pump',
        permission: 'view_devices',
      },
    ],
  },
  {
    title: 'navigation.sections.portfolio',
    items: [
      {
        route: 'Assistant',
        title: 'assistant.title',
        description: 'assistant.description',
        icon: 'creation',
        permission: 'use_assistant',
      },
      {
        route: 'Members',
        title: 'members.title',
        description: 'members.description',
        icon: 'account-group-outline',
        permission: 'manage_members',
      },
      {
        route: 'NewUnitImport',
        title: 'imports.units.title',
        description: 'imports.units.description',
        icon: 'file-table-outline',
        permission: 'manage_properties',
      },
      {
        route: 'Activity',
        title: 'members.activity.title',
        description: 'members.activity.description',
        icon: 'history',
        permission: 'view_activity',
      },
      {
        route: 'Settings',
        title: 'settings.title',
        description: 'settings.description',
        icon: 'cog-outline',
      },
    ],
  },
]

export const listMenuSections = ({ permissions }: Membership): MenuSection[] =>
  SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter(({ permission }) => !permission || permissions.includes(permission)),
  })).filter(({ items }) => items.length > 0)
