import { StackActions } from '@react-navigation/native'
import { createContext, use } from 'react'

import { useMembership } from '@/context/MembershipContext'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Permission, RecordType } from '@/services/generated/api.schemas'
import { isTeamMember } from '@/utils/roles'

/** What a team member needs for the record types that other features link to. */
const TEAM_READ_PERMISSIONS: Partial<Record<RecordType, Permission>> = {
  property: 'view_properties',
  unit: 'view_properties',
  billing_account: 'view_billing',
  invoice: 'view_billing',
  payment: 'view_billing',
  refund: 'view_billing',
  lease: 'view_leases',
  work_order: 'view_maintenance',
}

/** The route name per record type. It is a context because the route table imports the screens that use it. */
export const RecordRoutesContext = createContext<Partial<Record<RecordType, string>>>({})

/** Returns a function that gives a record's `onPress`, or undefined when the member has no screen for it. */
export const useOpenRecord = (): ((type: RecordType, id: string) => (() => void) | undefined) => {
  const navigation = useAppNavigation()
  const recordRoutes = use(RecordRoutesContext)
  const membership = useMembership()
  return (type, id) => {
    const routeName = recordRoutes[type]
    const permission = isTeamMember(membership) && TEAM_READ_PERMISSIONS[type]
    const isPermitted = !permission || membership.permissions.includes(permission)
    return routeName && isPermitted
      ? () => navigation.dispatch(StackActions.push(routeName, { id }))
      : undefined
  }
}
