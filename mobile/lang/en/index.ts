import { auth } from '@/lang/en/auth'
import { billing } from '@/lang/en/billing'
import { charges } from '@/lang/en/charges'
import { common } from '@/lang/en/common'
import { home } from '@/lang/en/home'
import { navigation } from '@/lang/en/navigation'
import { offline } from '@/lang/en/offline'
import { portfolios } from '@/lang/en/portfolios'
import { properties } from '@/lang/en/properties'
import { units } from '@/lang/en/units'

export const en = {
  auth,
  billing,
  charges,
  common,
  home,
  navigation,
  offline,
  portfolios,
  properties,
  units,
}
