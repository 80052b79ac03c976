import { auth } from '@/lang/en/auth'
import { common } from '@/lang/en/common'
import { navigation } from '@/lang/en/navigation'
import { offline } from '@/lang/en/offline'
import { portfolios } from '@/lang/en/portfolios'
import { properties } from '@/lang/en/properties'

export const en = {
  auth,
  common,
  navigation,
  offline,
  portfolios,
  properties,
}
