import { type AuthParams, authRoutes } from '@/navigation/routes/auth'
import { type BillingParams, billingRoutes } from '@/navigation/routes/billing'
import { type HomeParams, homeRoutes } from '@/navigation/routes/home'
import { type MemberParams, memberRoutes } from '@/navigation/routes/members'
import { type OfflineParams, offlineRoutes } from '@/navigation/routes/offline'
import { type PortfolioParams, portfolioRoutes } from '@/navigation/routes/portfolios'
import { type PropertyParams, propertyRoutes } from '@/navigation/routes/properties'
import { type SettingsParams, settingsRoutes } from '@/navigation/routes/settings'
import type { RouteTable } from '@/navigation/types'

export type RouteParams = AuthParams &
  BillingParams &
  HomeParams &
  MemberParams &
  OfflineParams &
  PortfolioParams &
  PropertyParams &
  SettingsParams

export const routes: RouteTable<RouteParams> = {
  ...authRoutes,
  ...billingRoutes,
  ...homeRoutes,
  ...memberRoutes,
  ...offlineRoutes,
  ...portfolioRoutes,
  ...propertyRoutes,
  ...settingsRoutes,
}
