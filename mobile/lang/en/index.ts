import { accounts } from '@/lang/en/accounts'
import { assistant } from '@/lang/en/assistant'
import { associations } from '@/lang/en/associations'
import { auth } from '@/lang/en/auth'
import { banking } from '@/lang/en/banking'
import { billing } from '@/lang/en/billing'
import { charges } from '@/lang/en/charges'
import { common } from '@/lang/en/common'
import { devices } from '@/lang/en/devices'
import { documents } from '@/lang/en/documents'
import { dues } from '@/lang/en/dues'
import { home } from '@/lang/en/home'
import { imports } from '@/lang/en/imports'
import { leases } from '@/lang/en/leases'
import { maintenance } from '@/lang/en/maintenance'
import { members } from '@/lang/en/members'
import { messages } from '@/lang/en/messages'
import { navigation } from '@/lang/en/navigation'
import { notifications } from '@/lang/en/notifications'
import { offline } from '@/lang/en/offline'
import { photos } from '@/lang/en/photos'
import { portfolios } from '@/lang/en/portfolios'
import { properties } from '@/lang/en/properties'
import { reports } from '@/lang/en/reports'
import { sales } from '@/lang/en/sales'
import { search } from '@/lang/en/search'
import { settings } from '@/lang/en/settings'
import { units } from '@/lang/en/units'

export const en = {
  accounts,
  assistant,
  associations,
  auth,
  banking,
  billing,
  charges,
  common,
  documents,
  dues,
  devices,
  home,
  imports,
  leases,
  maintenance,
  members,
  messages,
  navigation,
  notifications,
  offline,
  photos,
  portfolios,
  properties,
  reports,
  search,
  sales,
  settings,
  units,
}
