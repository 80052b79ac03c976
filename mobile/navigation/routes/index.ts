import { type AuthParams, authRoutes } from '@/navigation/routes/auth'
import { type BillingParams, billingRoutes } from '@/navigation/routes/billing'
import { type HomeParams, homeRoutes } from '@/navigation/routes/home'
import { type OfflineParams, offlineRoutes } from '@/navigation/routes/offline'
import { type PortfolioParams, portfolioRoutes } from '@/navigation/routes/portfolios'
import { type PropertyParams, propertyRoutes } from '@/navigation/routes/properties'
import type { RouteTable } from '@/navigation/types'

export type RouteParams = AuthParams &
  BillingParams &
  HomeParams &
  OfflineParams &
  PortfolioParams &
  PropertyParams

export const routes: RouteTable<RouteParams> = {
  ...authRoutes,
  ...billingRoutes,
  ...homeRoutes,
  ...offlineRoutes,
  ...portfolioRoutes,
  ...propertyRoutes,
}
