import type { IconName } from '@/components/common/Icon'
import type { TranslationKey } from '@/lang/i18n'
import type { PlainRouteName } from '@/navigation/types'
import type { Membership } from '@/services/generated/api.schemas'
import { isTeamMember } from '@/utils/roles'

export interface Tab {
  route: PlainRouteName
  title: TranslationKey
  icon: IconName
  activeIcon: IconName
  isAvailable: (membership: Membership) => boolean
}

const TABS: Tab[] = [
  {
    route: 'Dues',
    title: 'navigation.dues',
    icon: 'wallet-outline',
    activeIcon: 'wallet',
    isAvailable: ({ permissions }) => permissions.includes('view_own_account'),
  },
  {
    route: 'Home',
    title: 'navigation.home',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
    isAvailable: isTeamMember,
  },
  {
    route: 'Properties',
    title: 'navigation.properties',
    icon: 'office-building-outline',
    activeIcon: 'office-building',
    isAvailable: ({ permissions }) => permissions.includes('view_properties'),
  },
  {
    route: 'Billing',
    title: 'navigation.billing',
    icon: 'receipt-text-outline',
    activeIcon: 'receipt-text',
    isAvailable: ({ permissions }) => permissions.includes('view_billing'),
  },
  {
    route: 'Maintenance',
    title: 'navigation.maintenance',
    icon: 'wrench-outline',
    activeIcon: 'wrench',
    isAvailable: ({ permissions }) => permissions.includes('view_maintenance'),
  },
  {
    route: 'Requests',
    title: 'navigation.requests',
    icon: 'wrench-outline',
    activeIcon: 'wrench',
    isAvailable: ({ permissions }) => permissions.includes('request_maintenance'),
  },
  {
    route: 'Jobs',
    title: 'navigation.jobs',
    icon: 'toolbox-outline',
    activeIcon: 'toolbox',
    isAvailable: ({ permissions }) => permissions.includes('perform_jobs'),
  },
  {
    route: 'Inbox',
    title: 'navigation.messages',
    icon: 'message-text-outline',
    activeIcon: 'message-text',
    isAvailable: (membership) => !isTeamMember(membership),
  },
  {
    route: 'More',
    title: 'navigation.more',
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
    isAvailable: isTeamMember,
  },
]

export const listTabs = (membership: Membership): Tab[] => TABS.filter((tab) => tab.isAvailable(membership))

export const getTabName = (routeName: string): string => `${routeName}Tab`
