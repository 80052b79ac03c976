import { test } from '@playwright/test'

import { t } from '@/lang/i18n'

import { getQuestionLocale, QUESTIONS } from '../support/assistantQuestions'
import { captureScreen } from '../support/captureScreen'
import { escapeRegExp, type Preview } from '../support/Preview'

// A login has one conversation, so these tests cannot run in parallel.
test.describe.configure({ mode: 'default' })

interface Conversation {
  login?: string
  questions: string[]
  controls?: (string | RegExp)[]
}

const openConversation = async (
  preview: Preview,
  { login = 'manager', questions, controls = [] }: Conversation,
) => {
  await preview.signIn(login)
  await preview.callApi('/assistant/messages', undefined, 'DELETE')
  for (const text of questions) {
    await preview.callApi('/assistant/messages', { text }, 'POST', getQuestionLocale(text))
  }
  await preview.openPath('assistant')
  for (const label of controls) {
    await preview.pressControl(label)
  }
}

const CONVERSATIONS: Record<string, Conversation> = {
  empty: { questions: [] },
  overdue: { questions: [QUESTIONS.overdue] },
  'follow-up': { questions: [QUESTIONS.occupancy, QUESTIONS.followUp] },
  'full-list': {
    questions: [QUESTIONS.payers],
    controls: [new RegExp(escapeRegExp(t('home.seeAllCount', { count: 99 })).replace('99', '\\d+'))],
  },
  summary: { questions: [QUESTIONS.summary] },
  report: { questions: [QUESTIONS.report] },
  forecast: { questions: [QUESTIONS.forecast] },
  benchmark: { questions: [QUESTIONS.benchmark] },
  'market-rent': {
    questions: [QUESTIONS.rentLevel, 'Mill Court'],
    controls: [t('assistant.actions.edit_market_rent')],
  },
  regulation: { questions: [QUESTIONS.regulation] },
  choices: { questions: [QUESTIONS.unknownName, QUESTIONS.missingProperty] },
  sales: { login: 'developer', questions: [QUESTIONS.sales] },
}
for (const [name, conversation] of Object.entries(CONVERSATIONS)) {
  captureScreen(`assistant-${name}`, (preview) => openConversation(preview, conversation))
}

for (const [name, failure] of [
  ['error', 500],
  ['loading', 'pending'],
] as const) {
  captureScreen(`assistant-${name}`, async (preview) => {
    await openConversation(preview, { questions: [QUESTIONS.ranking] })
    await preview.fillField(t('assistant.placeholder'), 'Mill Court')
    await preview.failRequests('/assistant/messages', failure)
    await preview.pressControl(t('assistant.send'))
  })
}
