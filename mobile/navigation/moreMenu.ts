import type { IconName } from '@/components/common/Icon'
import type { TranslationKey } from '@/lang/i18n'
import type { PlainRouteName } from '@/navigation/types'
import type { Membership, Permission } from '@/services/generated/api.schemas'

interface MenuItem {
  route: PlainRouteName
  title: TranslationKey
  description: TranslationKey
  icon: IconName
  /** The member needs all of these. */
  permissions?: Permission[]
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
        permissions: ['view_finances'],
      },
      {
        route: 'PaymentPlans',
        title: 'sales.title',
        description: 'sales.description',
        icon: 'stairs-up',
        permissions: ['view_billing'],
      },
      {
        route: 'Association',
        title: 'associations.title',
        description: 'associations.description',
        icon: 'home-group',
        permissions: ['view_billing', 'view_properties'],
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
        permissions: ['view_leases'],
      },
      {
        route: 'Messages',
        title: 'navigation.messages',
        description: 'messages.description',
        icon: 'bullhorn-outline',
        permissions: ['send_messages'],
      },
      {
        route: 'Devices',
        title: 'devices.title',
        description: 'devices.description',
        icon: 'pump',
        permissions: ['view_devices'],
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
        permissions: ['use_assistant'],
      },
      {
        route: 'Members',
        title: 'members.title',
        description: 'members.description',
        icon: 'account-group-outline',
        permissions: ['manage_members'],
      },
      {
        route: 'NewUnitImport',
        title: 'imports.units.title',
        description: 'imports.units.description',
        icon: 'file-table-outline',
        permissions: ['manage_properties'],
      },
      {
        route: 'Activity',
        title: 'members.activity.title',
        description: 'members.activity.description',
        icon: 'history',
        permissions: ['view_activity'],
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
    items: items.filter((item) =>
      (item.permissions ?? []).every((permission) => permissions.includes(permission)),
    ),
  })).filter(({ items }) => items.length > 0)
