import type { RouteTable } from '@/navigation/types'
import ActivityScreen from '@/screens/members/ActivityScreen'
import EditMemberScreen from '@/screens/members/EditMemberScreen'
import JoinScreen from '@/screens/members/JoinScreen'
import MemberDetailScreen from '@/screens/members/MemberDetailScreen'
import MemberListScreen from '@/screens/members/MemberListScreen'
import NewMemberScreen from '@/screens/members/NewMemberScreen'
import type { Role } from '@/services/generated/api.schemas'

export type MemberParams = {
  Members: undefined
  MemberDetail: { id: string }
  /** With `unit`, the new member becomes its tenant or owner. */
  NewMember: { role?: Role; unit?: string } | undefined
  EditMember: { id: string }
  Join: { code?: string } | undefined
  Activity: undefined
}

export const memberRoutes: RouteTable<MemberParams> = {
  Members: { component: MemberListScreen, path: 'members' },
  MemberDetail: { component: MemberDetailScreen, path: 'members/:id', recordType: 'member' },
  NewMember: { component: NewMemberScreen, path: 'members/new', presentation: 'form' },
  EditMember: { component: EditMemberScreen, path: 'members/:id/edit', presentation: 'form' },
  Join: { component: JoinScreen, path: 'join', presentation: 'form', sessionStates: ['user', 'member'] },
  Activity: { component: ActivityScreen, path: 'activity' },
}
