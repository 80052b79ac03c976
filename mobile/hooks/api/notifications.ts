import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { getChannelAvailability } from '@/services/generated/channels'
import {
  listNotificationPreferences,
  setNotificationPreference,
} from '@/services/generated/notification-preferences'
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/services/generated/notifications'

export const useNotifications = () =>
  usePagedQuery(['notifications'], (cursor, options) => listNotifications({ cursor }, options))

export const useUnreadNotificationCount = (): number =>
  useApiQuery(['unreadCount'], countUnreadNotifications).data?.unread_count ?? 0

export const useMarkNotificationRead = () => useApiMutation(markNotificationRead, { playsHaptic: false })

export const useMarkAllNotificationsRead = () =>
  useApiMutation((_: void, options) => markAllNotificationsRead(options))

export const useNotificationPreferences = () =>
  useApiQuery(['notificationPreferences'], listNotificationPreferences)

export const useSetNotificationPreference = () => useApiMutation(setNotificationPreference)

export const useChannelAvailability = () => useApiQuery(['channels'], getChannelAvailability)
