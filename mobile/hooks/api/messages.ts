import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import { useRequestContext } from '@/hooks/useRequestContext'
import {
  countRecipients,
  getAnnouncement,
  listAnnouncements,
  listDeliveries,
  previewAnnouncement,
  retryAnnouncement,
  sendAnnouncement,
} from '@/services/generated/announcements'
import type {
  AudienceRequest,
  CreateTemplateRequest,
  PreviewTemplateRequest,
  RecipientStatus,
  SendAnnouncementRequest,
  SendReminderRequest,
} from '@/services/generated/api.schemas'
import { sendInvoiceReminder } from '@/services/generated/invoices'
import {
  countUnreadMessages,
  getMessage,
  listMessages,
  markAllMessagesRead,
  markMessageRead,
} from '@/services/generated/messages'
import { listReminderRules, setReminderRule } from '@/services/generated/reminder-rules'
import {
  createTemplate,
  deleteTemplate,
  getTemplate,
  listTemplates,
  previewTemplate,
  updateTemplate,
} from '@/services/generated/templates'

const PROGRESS_INTERVAL_MS = 3000

export const useAnnouncements = () =>
  usePagedQuery(['announcements'], (cursor, options) => listAnnouncements({ cursor }, options))

export const useAnnouncement = (id: string) =>
  useApiQuery(['announcement', id], (options) => getAnnouncement(id, options), {
    refetchInterval: ({ state }) => (state.data?.pending_count ? PROGRESS_INTERVAL_MS : false),
  })

export const useDeliveries = (id: string, status: RecipientStatus | undefined) =>
  usePagedQuery(['deliveries', id, status], (cursor, options) =>
    listDeliveries(id, { status, cursor }, options),
  )

export const useRecipientCount = (body: AudienceRequest | null) =>
  usePreviewQuery('recipientCount', body, countRecipients)

export const usePreviewAnnouncement = () => {
  const { headers } = useRequestContext()
  return (body: SendAnnouncementRequest) => previewAnnouncement(body, { headers })
}

export const useSendAnnouncement = () => useApiMutation(sendAnnouncement)

export const useRetryAnnouncement = (id: string) =>
  useApiMutation((_: void, options) => retryAnnouncement(id, options))

export const useTemplates = () => useApiQuery(['templates'], listTemplates)

export const useTemplate = (id: string) =>
  useApiQuery(['template', id], (options) => getTemplate(id, options))

export const useTemplatePreview = (body: PreviewTemplateRequest | null) =>
  usePreviewQuery('template', body, previewTemplate)

export const useSaveTemplate = (id: string | undefined) =>
  useApiMutation((body: CreateTemplateRequest, options) =>
    id ? updateTemplate(id, body, options) : createTemplate(body, options),
  )

export const useDeleteTemplate = (id: string) =>
  useApiMutation((_: void, options) => deleteTemplate(id, options))

export const useReminderRules = () => useApiQuery(['reminderRules'], listReminderRules)

export const useSetReminderRule = () => useApiMutation(setReminderRule)

export const useSendInvoiceReminder = (invoiceId: string) =>
  useApiMutation((body: SendReminderRequest, options) => sendInvoiceReminder(invoiceId, body, options))

export const useInboxMessages = () =>
  usePagedQuery(['messages'], (cursor, options) => listMessages({ cursor }, options))

export const useInboxMessage = (id: string) =>
  useApiQuery(['message', id], (options) => getMessage(id, options))

export const useUnreadMessageCount = (isEnabled = true): number =>
  useApiQuery(['unreadMessageCount'], countUnreadMessages, { enabled: isEnabled }).data?.unread_count ?? 0

export const useMarkMessageRead = () => useApiMutation(markMessageRead, { playsHaptic: false })

export const useMarkAllMessagesRead = () => useApiMutation((_: void, options) => markAllMessagesRead(options))
