import type { RouteTable, SessionState } from '@/navigation/types'
import NotificationListScreen from '@/screens/notifications/NotificationListScreen'
import NotificationPreferencesScreen from '@/screens/notifications/NotificationPreferencesScreen'
import EmailSettingsScreen from '@/screens/settings/EmailSettingsScreen'
import PhoneSettingsScreen from '@/screens/settings/PhoneSettingsScreen'
import PortfolioExportScreen from '@/screens/settings/PortfolioExportScreen'
import PortfolioSettingsScreen from '@/screens/settings/PortfolioSettingsScreen'
import SessionListScreen from '@/screens/settings/SessionListScreen'
import SettingsScreen from '@/screens/settings/SettingsScreen'
import SubscriptionScreen from '@/screens/settings/SubscriptionScreen'

export type SettingsParams = {
  Settings: undefined
  EmailSettings: undefined
  PhoneSettings: undefined
  Sessions: undefined
  Subscription: undefined
  PortfolioSettings: { id: string }
  PortfolioExport: undefined
  Notifications: undefined
  NotificationPreferences: undefined
}

const sessionStates: SessionState[] = ['user', 'member']

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings', sessionStates },
  EmailSettings: {
    component: EmailSettingsScreen,
    path: 'settings/email',
    presentation: 'form',
    sessionStates,
  },
  PhoneSettings: {
    component: PhoneSettingsScreen,
    path: 'settings/phone',
    presentation: 'form',
    sessionStates,
  },
  Sessions: { component: SessionListScreen, path: 'settings/sessions', sessionStates },
  Subscription: { component: SubscriptionScreen, path: 'settings/plan', sessionStates },
  PortfolioSettings: {
    component: PortfolioSettingsScreen,
    path: 'portfolios/:id/settings',
    presentation: 'form',
  },
  PortfolioExport: { component: PortfolioExportScreen },
  Notifications: { component: NotificationListScreen, path: 'notifications' },
  NotificationPreferences: {
    component: NotificationPreferencesScreen,
    path: 'settings/notifications',
    sessionStates,
  },
}
