import type { UseMutationResult } from '@tanstack/react-query'

import type { AssistantMessage } from '@/services/generated/api.schemas'

/** A question with its reply or its error. It has neither while the request is pending. */
export interface Exchange {
  question: string
  reply?: AssistantMessage
  error?: Error | null
}

/** Pairs `messages`, which are newest first, oldest first. `request` follows until they include its reply. */
export const listExchanges = (
  messages: AssistantMessage[],
  request: UseMutationResult<AssistantMessage, Error, string>,
): Exchange[] => {
  const exchanges: Exchange[] = messages
    .flatMap(({ role, text }, index) =>
      role === 'user' ? { question: text, reply: messages[index - 1] } : [],
    )
    .reverse()
  if (request.variables && !messages.some(({ id }) => id === request.data?.id)) {
    exchanges.push({ question: request.variables, reply: request.data, error: request.error })
  }
  return exchanges
}
