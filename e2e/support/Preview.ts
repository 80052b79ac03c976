import { expect, type Page } from '@playwright/test'

import { isRightToLeftLanguage } from '@/lang/i18n'

import { LANGUAGE, LOCALE } from './locale'

const SEED_PASSWORD = 'lintel-demo'

interface Session {
  token: string
  user: object
  membershipId: string | null
}

const sessionsByLogin = new Map<string, Session>()

export const escapeRegExp = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

/** Drives the browser preview and its server. */
export class Preview {
  private session: Session | null = null

  constructor(readonly page: Page) {}

  /** Calls the API as the signed-in member: a GET, or a POST when there is a `body`. */
  async callApi(path: string, body?: object, method = body ? 'POST' : 'GET', locale = LOCALE) {
    const response = await this.page.request.fetch(`${process.env.TEST_SERVER_URL}/api/v1${path}`, {
      method,
      data: body,
      headers: {
        'Accept-Language': locale,
        Authorization: `Token ${this.session?.token}`,
        'X-Membership-Id': this.session?.membershipId ?? '',
        'Idempotency-Key': crypto.randomUUID(),
      },
    })
    await expect(response).toBeOK()
    return response.status() === 204 ? null : response.json()
  }

  async findFirstRow(path: string) {
    return (await this.callApi(path)).results[0]
  }

  /** Signs in with a seeded login, in its first portfolio unless `portfolioIndex` says otherwise. */
  async signIn(login: string, portfolioIndex: number | null = 0) {
    const session =
      sessionsByLogin.get(login) ??
      (await this.callApi('/auth/login', {
        email: `${login}@lintel.test`,
        password: SEED_PASSWORD,
        device_name: 'Pixel 9',
      }))
    sessionsByLogin.set(login, session)
    this.session = session
    const { results } = await this.callApi('/memberships')
    this.session = { ...session, membershipId: portfolioIndex === null ? null : results[portfolioIndex].id }
  }

  /** Signs up a new user, for empty states and for writes that must not change the seeded data. */
  async signUp(portfolioType: string | null = 'rental') {
    const email = `ana.${crypto.randomUUID().slice(0, 8)}@example.com`
    const session = await this.callApi('/auth/register', {
      email,
      password: SEED_PASSWORD,
      display_name: 'Ana Costa',
    })
    this.session = session
    if (portfolioType) {
      const { membership } = await this.callApi('/portfolios', {
        name: 'My portfolio',
        type: portfolioType,
        base_currency: 'EUR',
      })
      this.session = { ...session, membershipId: membership.id }
    }
  }

  /** Starts the app at the deep link `path`. */
  async openPath(path: string) {
    if (this.session && LANGUAGE !== 'en') {
      await this.callApi('/auth/me', { language: LANGUAGE }, 'PATCH')
      this.session.user = { ...this.session.user, language: LANGUAGE }
    }
    const items = {
      isRightToLeft: String(isRightToLeftLanguage()),
      serverUrl: process.env.TEST_SERVER_URL!,
      'secure:session': this.session ? JSON.stringify(this.session) : '',
    }
    await this.page.addInitScript(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      Object.entries(items),
    )
    await this.page.goto(`${process.env.PREVIEW_URL}/${path}`)
    await this.page.getByRole('heading').first().waitFor()
  }

  /** Presses the last control whose label starts with `label`, since a sheet renders after its screen. */
  async pressControl(label: string | RegExp, role: 'button' | 'tab' | 'switch' = 'button') {
    // A label that comes from Arabic text starts with a right-to-left mark.
    const name = typeof label === 'string' ? new RegExp(`^\u200f?${escapeRegExp(label)}(,|$)`) : label
    await this.page.getByRole(role, { name }).last().click()
  }

  async fillField(label: string, text: string) {
    // A button with the same label, such as Home's Search, can render before the field.
    const fields = this.page.locator('input, textarea')
    await this.page.getByLabel(label, { exact: true }).and(fields).last().fill(text)
  }

  /** Waits for `text` and scrolls it into view. */
  async showText(text: string | RegExp) {
    await this.page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded()
  }

  /** Makes requests to the API `path` fail with a status, get no connection, or never finish. */
  async failRequests(path: string, failure: number | 'offline' | 'pending') {
    await this.page.route(
      (url) => url.pathname === `/api/v1${path}`,
      async (route) => {
        if (failure === 'offline') {
          await route.abort()
        } else if (failure !== 'pending') {
          await route.fulfill({
            status: failure,
            json: { errors: [] },
            headers: { 'Access-Control-Allow-Origin': '*' },
          })
        }
      },
    )
  }
}
