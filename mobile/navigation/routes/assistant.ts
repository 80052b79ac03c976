import type { RouteTable } from '@/navigation/types'
import AnswerRecordsScreen from '@/screens/assistant/AnswerRecordsScreen'
import AssistantScreen from '@/screens/assistant/AssistantScreen'

export type AssistantParams = {
  Assistant: undefined
  /** `id` is the reply's. */
  AnswerRecords: { id: string; question: string }
}

export const assistantRoutes: RouteTable<AssistantParams> = {
  Assistant: { component: AssistantScreen, path: 'assistant' },
  AnswerRecords: { component: AnswerRecordsScreen },
}
