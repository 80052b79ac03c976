import { type AuthParams, authRoutes } from '@/navigation/routes/auth'
import { type OfflineParams, offlineRoutes } from '@/navigation/routes/offline'
import { type PortfolioParams, portfolioRoutes } from '@/navigation/routes/portfolios'
import { type PropertyParams, propertyRoutes } from '@/navigation/routes/properties'
import type { RouteTable } from '@/navigation/types'

export type RouteParams = AuthParams & OfflineParams & PortfolioParams & PropertyParams

export const routes: RouteTable<RouteParams> = {
  ...authRoutes,
  ...offlineRoutes,
  ...portfolioRoutes,
  ...propertyRoutes,
}
