import { t, type TranslationKey } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const capturePath = (name: string, login: string, path: string, ...controls: TranslationKey[]) =>
  captureScreen(`members-${name}`, async (preview) => {
    await preview.signIn(login)
    await preview.openPath(path)
    for (const control of controls) {
      await preview.pressControl(t(control))
    }
  })

const openFirstRow = async (
  preview: Preview,
  login: string,
  collection: string,
  query: string,
  suffix = '',
) => {
  await preview.signIn(login)
  const row = await preview.findFirstRow(`/${collection}?${query}`)
  await preview.openPath(`${collection}/${row.id}${suffix}`)
}

const createTenant = async (preview: Preview) => {
  await preview.signUp()
  return preview.callApi('/members', { display_name: 'Mei Lin', role: 'tenant' })
}

const createInvitation = async (preview: Preview) =>
  preview.callApi(`/members/${(await createTenant(preview)).id}/invitation`, {})

capturePath('team-list', 'owner', 'members')
capturePath('team-tenants', 'owner', 'members', 'members.filters.tenant')
capturePath('team-new', 'owner', 'members/new?role=staff')
capturePath('team-activity', 'owner', 'activity')
captureScreen('members-team-invited', (preview) =>
  openFirstRow(preview, 'owner', 'members', 'search=mei+lin'),
)
captureScreen('members-team-limited', (preview) => openFirstRow(preview, 'owner', 'members', 'search=pavel'))
captureScreen('members-team-edit', (preview) =>
  openFirstRow(preview, 'owner', 'members', 'search=pavel', '/edit'),
)

captureScreen('members-team-invite-all', async (preview) => {
  await preview.signUp()
  const tenant = await preview.callApi('/members', {
    display_name: 'Mei Lin',
    role: 'tenant',
    email: 'mei@example.com',
  })
  const property = await preview.callApi('/properties', {
    name: 'Mill Court',
    kind: 'residential',
    currency: 'EUR',
  })
  const unit = await preview.callApi('/units', { property: property.id, label: '1A' })
  await preview.callApi(`/units/${unit.id}`, { tenant_member: tenant.id }, 'PATCH')
  await preview.openPath('members')
  await preview.pressControl(t('members.filters.tenant'))
  await preview.pressControl(t('members.invitation.sendEmail'))
})

captureScreen('members-team-new-tenant', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath(`members/new?unit=${(await preview.findFirstRow('/units')).id}`)
})

captureScreen('members-team-link', async (preview) => {
  await preview.openPath(`members/${(await createTenant(preview)).id}`)
  await preview.pressControl(t('members.invitation.createLink'))
  await preview.showText(t('members.invitation.share'))
})

captureScreen('members-team-join', async (preview) => {
  await preview.openPath(`join?code=${(await createInvitation(preview)).invitation_token}`)
  await preview.showText('Mei Lin')
})

capturePath('dues', 'tenant', 'dues')
capturePath('dues-pay', 'tenant', 'dues', 'dues.pay')
capturePath('dues-report-form', 'tenant', 'dues', 'dues.havePaid')
capturePath('dues-receipts', 'tenant', 'receipts')
capturePath('dues-inbox', 'tenant', 'notifications')
captureScreen('members-dues-review', (preview) =>
  openFirstRow(preview, 'owner', 'payment-reports', 'status=pending'),
)
captureScreen('members-dues-declined', (preview) =>
  openFirstRow(preview, 'tenant', 'payment-reports', 'status=declined'),
)

capturePath('settings', 'owner', 'settings')
capturePath('settings-channels', 'owner', 'settings/notifications', 'notifications.types.payments')
capturePath('settings-sessions', 'owner', 'settings/sessions')
capturePath('settings-phone', 'owner', 'settings/phone')
capturePath('settings-plan', 'owner', 'settings/plan')
capturePath('settings-portfolio', 'owner', 'settings', 'settings.portfolio.title')
capturePath('settings-delete', 'owner', 'settings', 'settings.deleteAccount')

captureScreen('members-settings-email', async (preview) => {
  await preview.signUp(null)
  await preview.openPath('settings/email')
})

captureScreen('members-access-phone-code', async (preview) => {
  await preview.openPath('')
  await preview.pressControl(t('auth.phoneCode'), 'tab')
  await preview.fillField(t('auth.phone'), '+44 7700 900555')
  await preview.pressControl(t('auth.sendCode'))
  await preview.showText(t('auth.sendAgain'))
})

captureScreen('members-access-forgot-password', (preview) => preview.openPath('forgot-password'))
captureScreen('members-access-reset-password', (preview) => preview.openPath('reset-password'))
captureScreen('members-access-expired-link', (preview) => preview.openPath('verify-email?code=EXPIRED'))
captureScreen('members-access-expired-invitation', (preview) => preview.openPath('join?code=EXPIRED'))

captureScreen('members-access-link-page', async (preview) => {
  const { invitation_token } = await createInvitation(preview)
  await preview.page.goto(`${process.env.TEST_SERVER_URL}/open/join#${invitation_token}`)
})

captureScreen('members-access-lock', async (preview) => {
  await preview.signUp(null)
  await preview.callApi('/auth/me', { biometric_enabled: true }, 'PATCH')
  await preview.openPath('settings')
  await preview.page.getByRole('switch', { checked: true }).waitFor()
  for (const visibilityState of ['hidden', 'visible']) {
    await preview.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, visibilityState)
    await preview.page.clock.setFixedTime(Date.now() + 120_000)
  }
  await preview.showText(t('auth.lock.title'))
})
