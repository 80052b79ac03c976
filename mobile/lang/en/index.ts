import { auth } from '@/lang/en/auth'
import { billing } from '@/lang/en/billing'
import { charges } from '@/lang/en/charges'
import { common } from '@/lang/en/common'
import { dues } from '@/lang/en/dues'
import { devices } from '@/lang/en/devices'
import { home } from '@/lang/en/home'
import { members } from '@/lang/en/members'
import { navigation } from '@/lang/en/navigation'
import { notifications } from '@/lang/en/notifications'
import { offline } from '@/lang/en/offline'
import { portfolios } from '@/lang/en/portfolios'
import { properties } from '@/lang/en/properties'
import { settings } from '@/lang/en/settings'
import { units } from '@/lang/en/units'

export const en = {
  auth,
  billing,
  charges,
  common,
  dues,
  devices,
  home,
  members,
  navigation,
  notifications,
  offline,
  portfolios,
  properties,
  settings,
  units,
}
