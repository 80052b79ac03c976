import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import type { RouteParams } from '@/navigation/routes'
import type { RecordType } from '@/services/generated/api.schemas'

export type RouteName = keyof RouteParams

/** The routes that open without parameters. */
export type PlainRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never
}[RouteName]

/** TypeScript cannot match a union of over 25 route names against React Navigation's own signature. */
export interface PlainNavigation {
  navigate: (name: PlainRouteName) => void
}

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name> & {
  navigation: PlainNavigation
}

/** Signed out, signed in without an active membership, or inside a portfolio. */
export type SessionState = 'guest' | 'user' | 'member'

export interface RouteOptions {
  /** The deep link, after `lintel://`. Other parameters come from its query string, as strings. */
  path?: string
  /** The kind of record that this route opens by its `id` parameter. */
  recordType?: RecordType
  /** Both hide the tab bar. A form also slides up. */
  presentation?: 'form' | 'fullScreen'
  /** Defaults to `['member']`. */
  sessionStates?: SessionState[]
}

export type RouteTable<Params> = {
  [Name in keyof Params & RouteName]: RouteOptions & { component: ComponentType<RouteProps<Name>> }
}
