import { test } from '@playwright/test'

import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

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
    await preview.callApi('/assistant/messages', { text })
  }
  await preview.openPath('assistant')
  for (const label of controls) {
    await preview.pressControl(label)
  }
}

const CONVERSATIONS: Record<string, Conversation> = {
  empty: { questions: [] },
  overdue: { questions: ['Which units are overdue?'] },
  'follow-up': { questions: ['What is the occupancy?', 'And only in Mill Court?'] },
  'full-list': {
    questions: ['Who has paid this month?'],
    controls: [new RegExp(t('home.seeAllCount', { count: 99 }).replace('99', '\\d+'))],
  },
  summary: { questions: ['Summarise this month'] },
  report: { questions: ['How is Mill Court doing?'] },
  forecast: { questions: ['What can we expect in the next six months?'] },
  benchmark: { questions: ['Benchmark Mill Court'] },
  'market-rent': {
    questions: ['Am I charging enough?', 'Mill Court'],
    controls: [t('assistant.actions.edit_market_rent')],
  },
  regulation: { questions: ['What is the maximum deposit in Germany?'] },
  choices: { questions: ['How much does Zebulon owe?', 'I need a property report'] },
  sales: { login: 'developer', questions: ['How are sales going?'] },
}
for (const [name, conversation] of Object.entries(CONVERSATIONS)) {
  captureScreen(`assistant-${name}`, (preview) => openConversation(preview, conversation))
}

for (const [name, failure] of [
  ['error', 500],
  ['loading', 'pending'],
] as const) {
  captureScreen(`assistant-${name}`, async (preview) => {
    await openConversation(preview, { questions: ['Which property is the most profitable?'] })
    await preview.fillField(t('assistant.placeholder'), 'Mill Court')
    await preview.failRequests('/assistant/messages', failure)
    await preview.pressControl(t('assistant.send'))
  })
}
