import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import {
  askAssistant,
  clearAssistantMessages,
  getAssistantSuggestions,
  listAssistantMessages,
  listAssistantRecords,
} from '@/services/generated/assistant'
import { getMarketRent, setMarketRent } from '@/services/generated/properties'

// Even, so that a page never separates a reply from its question.
const MESSAGE_PAGE_SIZE = 20

/** The conversation, newest message first. */
export const useAssistantMessages = () =>
  usePagedQuery(['assistantMessages'], (cursor, options) =>
    listAssistantMessages({ cursor, page_size: MESSAGE_PAGE_SIZE }, options),
  )

export const useAssistantRecords = (messageId: string) =>
  usePagedQuery(['assistantRecords', messageId], (cursor, options) =>
    listAssistantRecords(messageId, { cursor: Number(cursor ?? 0) }, options),
  )

export const useAssistantSuggestions = () => useApiQuery(['assistantSuggestions'], getAssistantSuggestions)

export const useAskAssistant = () =>
  useApiMutation((text: string, options) => askAssistant({ text }, options))

export const useClearAssistantMessages = () =>
  useApiMutation((_: void, options) => clearAssistantMessages(options))

/** It is never cached, since it supplies a form's initial value. */
export const useMarketRent = (propertyId: string) =>
  useApiQuery(['marketRent', propertyId], (options) => getMarketRent(propertyId, options), { gcTime: 0 })

export const useSetMarketRent = (propertyId: string) =>
  useApiMutation((amount: string | null, options) => setMarketRent(propertyId, { amount }, options))
