import AnnouncementView from '@/components/messages/AnnouncementView'
import InboxMessageView from '@/components/messages/InboxMessageView'
import { useMembership } from '@/context/MembershipContext'
import type { RouteProps } from '@/navigation/types'
import { isTeamMember } from '@/utils/roles'

/** `id` identifies an announcement for the team, and the recipient's own copy for everyone else. */
const MessageDetailScreen = ({ route }: RouteProps<'MessageDetail'>) =>
  isTeamMember(useMembership()) ? (
    <AnnouncementView id={route.params.id} />
  ) : (
    <InboxMessageView id={route.params.id} />
  )

export default MessageDetailScreen
