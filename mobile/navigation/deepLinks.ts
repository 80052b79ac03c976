import { getStateFromPath } from '@react-navigation/native'

import { routes } from '@/navigation/routes'
import type { RouteName } from '@/navigation/types'

export interface DeepLink {
  name: RouteName
  /** `membership` names the portfolio to open the link in. */
  params?: { membership?: string }
}

export const parseDeepLink = (url: string, prefixes: string[]): DeepLink | null => {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate))
  if (prefix === undefined) {
    return null
  }
  const screens = Object.fromEntries(
    Object.entries(routes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
  )
  const route = getStateFromPath(url.slice(prefix.length), { screens })?.routes[0]
  return route ? { name: route.name as RouteName, params: route.params } : null
}
