import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openPathAs = async (preview: Preview, login: string, path: string) => {
  await preview.signIn(login)
  await preview.openPath(path)
}

const openReminders = async (preview: Preview) => {
  await openPathAs(preview, 'owner', 'messages')
  await preview.pressControl(t('messages.reminders.title'), 'tab')
}

captureScreen('messages-sent', (preview) => openPathAs(preview, 'owner', 'messages'))
captureScreen('messages-inbox', (preview) => openPathAs(preview, 'tenant', 'inbox'))
captureScreen('messages-reminders', openReminders)

captureScreen('messages-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('messages')
})

captureScreen('messages-reminder-rule', async (preview) => {
  await openReminders(preview)
  await preview.pressControl(new RegExp(t('messages.reminders.before', { count: 3 })))
})

captureScreen('messages-templates', async (preview) => {
  await openPathAs(preview, 'owner', 'messages')
  await preview.pressControl(t('messages.templates.title'), 'tab')
})

captureScreen('messages-template-editor', async (preview) => {
  await preview.signIn('owner')
  const [, smsTemplate] = await preview.callApi('/templates')
  await preview.openPath(`templates/${smsTemplate.id}`)
  await preview.showText('Tomás Ferreira')
})

captureScreen('messages-composer', (preview) => openPathAs(preview, 'owner', 'messages/new?audience=arrears'))

captureScreen('messages-review', async (preview) => {
  await openPathAs(preview, 'owner', 'messages/new')
  await preview.pressControl(t('notifications.channels.sms'))
  await preview.fillField(t('messages.subject'), 'Fire alarm test')
  await preview.fillField(t('messages.body'), 'Dear {{name}}, we test the alarm in {{unit}} on Friday.')
  await preview.pressControl(t('messages.composer.review'))
  await preview.showText(t('messages.composer.warnings'))
})

captureScreen('messages-deliveries', async (preview) => {
  await openPathAs(preview, 'owner', 'messages')
  await preview.pressControl('Water off on Tuesday morning')
  await preview.pressControl(t('messages.statuses.failed'))
})

captureScreen('messages-inbox-message', async (preview) => {
  await preview.signIn('tenant')
  const { results } = await preview.callApi('/messages')
  await preview.openPath(`messages/${results.at(-1).id}`)
})

captureScreen('messages-remind-now', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath(`invoices/${(await preview.findFirstRow('/invoices?status=overdue')).id}`)
  await preview.pressControl(t('messages.reminders.remindNow'))
})
