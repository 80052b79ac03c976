import type { RouteTable } from '@/navigation/types'
import AlertListScreen from '@/screens/home/AlertListScreen'
import HomeScreen from '@/screens/home/HomeScreen'
import type { AlertType } from '@/services/generated/api.schemas'

export type HomeParams = {
  Home: undefined
  Alerts: { type: AlertType } | undefined
}

export const homeRoutes: RouteTable<HomeParams> = {
  Home: { component: HomeScreen, path: 'home' },
  Alerts: { component: AlertListScreen, path: 'alerts' },
}
