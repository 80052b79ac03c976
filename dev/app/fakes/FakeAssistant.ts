import type { AssistantMessage, AssistantRecord } from '@/services/generated/api.schemas'

const OVERDUE_QUESTION = 'Which units are overdue?'

const OVERDUE_UNITS: AssistantRecord[] = Array.from({ length: 7 }, (_, index) => ({
  type: 'unit',
  id: `unit-${index + 1}`,
  title: `Tenant ${index + 1}`,
  subtitle: 'Mill Court · 7 days',
  value: '€1,000.00',
  unit_label: `${index + 1}A`,
  alert_type: null,
}))

const REPLIES: Record<string, Partial<AssistantMessage>> = {
  [OVERDUE_QUESTION]: {
    body: '7 units are overdue, €7,000.00 in total.',
    records: OVERDUE_UNITS,
    record_count: OVERDUE_UNITS.length,
  },
  'How much does Nadia owe?': {
    body: 'Which “Nadia” do you mean?',
    choices: ['Nadia Karim', 'Nadia Rossi'],
    needs_clarification: true,
  },
  'Nadia Karim': { body: 'Nadia Karim owes €600.00.' },
  'Nadia Rossi': { body: 'Nadia Rossi owes nothing.' },
  'Can I raise the rent?': { body: 'I have no record on this subject for India.', has_legal_notice: true },
}

/** Gives fixed replies in place of the server's assistant, for app tests. */
export class FakeAssistant {
  private messages: AssistantMessage[] = []

  /** The assistant's endpoints, in the form that the tests' API stub takes. */
  readonly handlers = {
    'GET /assistant/suggestions': { data: { questions: [OVERDUE_QUESTION] } },
    'GET /assistant/messages': () => ({ data: { results: this.messages, next: null } }),
    // The first reply of a conversation has this id.
    'GET /assistant/messages/message-1/records': { data: { results: OVERDUE_UNITS, next: null } },
    'POST /assistant/messages': (request: { data?: string }) => {
      const { text } = JSON.parse(request.data ?? '{}')
      this.addMessage({ role: 'user', body: text })
      return { status: 201, data: this.addMessage(REPLIES[text] ?? { body: 'I cannot help with that.' }) }
    },
    'DELETE /assistant/messages': () => {
      this.messages = []
      return { status: 204 }
    },
  }

  private addMessage({ body = '', ...fields }: Partial<AssistantMessage>): AssistantMessage {
    const message: AssistantMessage = {
      id: `message-${this.messages.length}`,
      role: 'assistant',
      created_at: new Date().toISOString(),
      text: body,
      body,
      highlight: '',
      scope: '',
      records: [],
      record_count: 0,
      figures: [],
      chart: null,
      actions: [],
      citations: [],
      choices: [],
      needs_clarification: false,
      has_legal_notice: false,
      ...fields,
    }
    this.messages = [message, ...this.messages]
    return message
  }
}
