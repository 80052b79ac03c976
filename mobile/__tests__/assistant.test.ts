import { buildError, renderScreen } from './support/fakeApi'
import { expectText, fillField, pressButton } from './support/interactions'
import { FakeAssistant } from '../../dev/app/fakes/FakeAssistant'

const renderAssistant = () => renderScreen('assistant', new FakeAssistant().handlers)

const askQuestion = async (text: string) => {
  await fillField('Ask about your portfolio', text)
  await pressButton('Send question')
}

it('opens the rest of a long list', async () => {
  await renderAssistant()

  await pressButton('Which units are overdue?')
  await pressButton('See all 7')

  await expectText('Tenant 7')
})

it('answers the choice that is tapped', async () => {
  await renderAssistant()

  await askQuestion('How much does Nadia owe?')
  await pressButton('Nadia Rossi')

  await expectText('Nadia Rossi owes nothing.')
})

it('shows the legal notice on an answer about rules', async () => {
  await renderAssistant()

  await askQuestion('Can I raise the rent?')

  await expectText(/^This is not legal advice/)
})

it('keeps a question that failed, and sends it again on retry', async () => {
  const { handlers } = new FakeAssistant()
  let isAvailable = false
  await renderScreen('assistant', {
    ...handlers,
    'POST /assistant/messages': (request) =>
      isAvailable ? handlers['POST /assistant/messages'](request) : buildError(400, 'Not now.'),
  })
  await askQuestion('Nadia Karim')
  await expectText('Not now.')

  isAvailable = true
  await pressButton('Try again')

  await expectText('Nadia Karim owes €600.00.')
})

it('clears the conversation', async () => {
  await renderAssistant()
  await askQuestion('Nadia Karim')
  await expectText('Nadia Karim owes €600.00.')

  await pressButton('Clear conversation')
  await pressButton('Delete')

  await expectText('What would you like to know?')
})
