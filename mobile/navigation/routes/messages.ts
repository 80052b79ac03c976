import type { RouteTable } from '@/navigation/types'
import EditTemplateScreen from '@/screens/messages/EditTemplateScreen'
import InboxScreen from '@/screens/messages/InboxScreen'
import MessageDetailScreen from '@/screens/messages/MessageDetailScreen'
import MessagesScreen from '@/screens/messages/MessagesScreen'
import NewMessageScreen from '@/screens/messages/NewMessageScreen'
import NewTemplateScreen from '@/screens/messages/NewTemplateScreen'
import type { AudienceType } from '@/services/generated/api.schemas'

export type MessageParams = {
  Messages: undefined
  Inbox: undefined
  /** `property` narrows the audience `arrears`. */
  NewMessage: { audience?: AudienceType; property?: string } | undefined
  MessageDetail: { id: string }
  NewTemplate: undefined
  EditTemplate: { id: string }
}

export const messageRoutes: RouteTable<MessageParams> = {
  Messages: { component: MessagesScreen, path: 'messages' },
  Inbox: { component: InboxScreen, path: 'inbox' },
  NewMessage: { component: NewMessageScreen, path: 'messages/new', presentation: 'form' },
  MessageDetail: { component: MessageDetailScreen, path: 'messages/:id', recordType: 'announcement' },
  NewTemplate: { component: NewTemplateScreen, path: 'templates/new', presentation: 'form' },
  EditTemplate: { component: EditTemplateScreen, path: 'templates/:id', presentation: 'form' },
}
