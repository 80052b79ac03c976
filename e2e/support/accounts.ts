import { fillField, pressButton } from '@/__tests__/support/interactions'
import { renderApp, storeSession } from '@/__tests__/support/renderApp'
import type { Session } from '@/context/SessionContext'
import type { CreatePortfolioRequest } from '@/services/generated/api.schemas'
import { registerUser } from '@/services/generated/auth'
import { addMember } from '@/services/generated/members'
import { createPortfolio } from '@/services/generated/portfolios'
import { createProperty } from '@/services/generated/properties'
import { createUnit } from '@/services/generated/units'
import { buildAuthHeaders, type RequestOptions, setServerUrl } from '@/services/httpClient'

import { FakePhone } from '../../dev/app/fakes/FakePhone'

export const SERVER_URL = process.env.TEST_SERVER_URL!
export const PASSWORD = 'correct horse battery'

setServerUrl(SERVER_URL)

export const generateEmail = () => `${crypto.randomUUID()}@example.com`

/** Returns the options with which a test calls a generated function as `session`. */
export const authorizeAs = ({ token, membershipId }: Session): RequestOptions => ({
  headers: { ...buildAuthHeaders(token, membershipId ?? undefined), 'Idempotency-Key': crypto.randomUUID() },
})

export const createUser = async (displayName = 'Olivia Owner'): Promise<Session> => {
  const { token, user } = await registerUser({
    email: generateEmail(),
    password: PASSWORD,
    display_name: displayName,
  })
  return { token, user, membershipId: null }
}

export const createOwner = async (portfolio: Partial<CreatePortfolioRequest> = {}): Promise<Session> => {
  const session = await createUser()
  const { membership } = await createPortfolio(
    { name: 'Riverside Holdings', type: 'rental', base_currency: 'EUR', ...portfolio },
    authorizeAs(session),
  )
  return { ...session, membershipId: membership.id }
}

export const createRentedUnit = async (
  owner: Session,
  { propertyName = 'Mill Court', label = '3B', tenantName = 'Nadia Karim' } = {},
) => {
  const property = await createProperty({ name: propertyName, kind: 'residential' }, authorizeAs(owner))
  const tenant = await addMember({ display_name: tenantName, role: 'tenant' }, authorizeAs(owner))
  return createUnit({ property: property.id, label, tenant_member: tenant.id }, authorizeAs(owner))
}

/** Starts the app on a new phone, signed in as `session` and at the deep link `path` if they are given. */
export const launchApp = async (session?: Session, path?: string): Promise<FakePhone> => {
  const phone = new FakePhone(SERVER_URL)
  phone.initialUrl = path ? `lintel://${path}` : null
  if (session) {
    await storeSession(phone, session)
  }
  await renderApp(phone)
  return phone
}

export const submitSignIn = async ({ user }: Session) => {
  await fillField('E-mail', user.email)
  await fillField('Password', PASSWORD)
  await pressButton('Sign in')
}
