import { StackActions } from '@react-navigation/native'
import { createContext, use } from 'react'

import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { RecordType } from '@/services/generated/api.schemas'

/** The route name per record type. It is a context because the route table imports the screens that use it. */
export const RecordRoutesContext = createContext<Partial<Record<RecordType, string>>>({})

/** Returns a function that gives a record's `onPress`, or undefined when its type has no screen. */
export const useOpenRecord = (): ((type: RecordType, id: string) => (() => void) | undefined) => {
  const navigation = useAppNavigation()
  const recordRoutes = use(RecordRoutesContext)
  return (type, id) => {
    const routeName = recordRoutes[type]
    return routeName ? () => navigation.dispatch(StackActions.push(routeName, { id })) : undefined
  }
}
