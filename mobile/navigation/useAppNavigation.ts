import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

import type { RouteParams } from '@/navigation/routes'
import type { PlainNavigation } from '@/navigation/types'

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<RouteParams> & PlainNavigation>()
