import { auth } from '@/lang/en/auth'
import { common } from '@/lang/en/common'
import { navigation } from '@/lang/en/navigation'
import { portfolios } from '@/lang/en/portfolios'
import { properties } from '@/lang/en/properties'

export const en = {
  auth,
  common,
  navigation,
  portfolios,
  properties,
}
