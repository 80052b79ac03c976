import type { Session } from '@/context/SessionContext'
import type { Role } from '@/services/generated/api.schemas'
import { acceptInvitation } from '@/services/generated/invitations'
import { addMember, issueInvitation } from '@/services/generated/members'

import { authorizeAs, createUser } from './accounts'

export const createInvitationCode = async (inviter: Session, memberId: string): Promise<string> => {
  const invitation = await issueInvitation(memberId, { send_email: false }, authorizeAs(inviter))
  return invitation.invitation_token!
}

/** Invites an existing member and accepts as `invitee`, who is a new user by default. */
export const joinAsMember = async (
  inviter: Session,
  memberId: string,
  invitee?: Session,
): Promise<Session> => {
  const session = invitee ?? (await createUser('Invited User'))
  const code = await createInvitationCode(inviter, memberId)
  await acceptInvitation({ invitation_token: code }, authorizeAs(session))
  return { ...session, membershipId: memberId }
}

/** Adds a member to the portfolio of `inviter`, and returns that member's session. */
export const createMember = async (
  inviter: Session,
  role: Role,
  displayName: string,
  invitee?: Session,
): Promise<Session> => {
  const member = await addMember({ display_name: displayName, role }, authorizeAs(inviter))
  return joinAsMember(inviter, member.id, invitee ?? (await createUser(displayName)))
}
