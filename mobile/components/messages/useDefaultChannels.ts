import { useChannelAvailability } from '@/hooks/api/notifications'
import type { MessageChannel } from '@/services/generated/api.schemas'

export const useDefaultChannels = (): MessageChannel[] =>
  useChannelAvailability().data?.email === false ? ['in_app'] : ['in_app', 'email']
