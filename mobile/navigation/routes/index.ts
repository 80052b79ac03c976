import { type AccountsParams, accountsRoutes } from '@/navigation/routes/accounts'
import { type AssistantParams, assistantRoutes } from '@/navigation/routes/assistant'
import { type AssociationParams, associationRoutes } from '@/navigation/routes/associations'
import { type AuthParams, authRoutes } from '@/navigation/routes/auth'
import { type BillingParams, billingRoutes } from '@/navigation/routes/billing'
import { type DeviceParams, deviceRoutes } from '@/navigation/routes/devices'
import { type DuesParams, duesRoutes } from '@/navigation/routes/dues'
import { type HomeParams, homeRoutes } from '@/navigation/routes/home'
import { type ImportParams, importRoutes } from '@/navigation/routes/imports'
import { type LeaseParams, leaseRoutes } from '@/navigation/routes/leases'
import { type MaintenanceParams, maintenanceRoutes } from '@/navigation/routes/maintenance'
import { type MemberParams, memberRoutes } from '@/navigation/routes/members'
import { type MessageParams, messageRoutes } from '@/navigation/routes/messages'
import { type OfflineParams, offlineRoutes } from '@/navigation/routes/offline'
import { type PortfolioParams, portfolioRoutes } from '@/navigation/routes/portfolios'
import { type PropertyParams, propertyRoutes } from '@/navigation/routes/properties'
import { type SalesParams, salesRoutes } from '@/navigation/routes/sales'
import { type SettingsParams, settingsRoutes } from '@/navigation/routes/settings'
import type { RouteTable } from '@/navigation/types'

export type RouteParams = AccountsParams &
  AssistantParams &
  AssociationParams &
  AuthParams &
  BillingParams &
  DuesParams &
  DeviceParams &
  HomeParams &
  ImportParams &
  LeaseParams &
  MaintenanceParams &
  MemberParams &
  MessageParams &
  OfflineParams &
  PortfolioParams &
  PropertyParams &
  SalesParams &
  SettingsParams

export const routes: RouteTable<RouteParams> = {
  ...accountsRoutes,
  ...assistantRoutes,
  ...associationRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...duesRoutes,
  ...deviceRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...leaseRoutes,
  ...maintenanceRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...offlineRoutes,
  ...portfolioRoutes,
  ...propertyRoutes,
  ...salesRoutes,
  ...settingsRoutes,
}
