import { AxiosError, type InternalAxiosRequestConfig } from 'axios'

import { Permission } from '@/services/generated/api.schemas'
import { httpClient } from '@/services/httpClient'

import { renderApp, storeSession } from './renderApp'
import { FakePhone } from '../../../dev/app/fakes/FakePhone'

type Reply = { status?: number; data?: unknown; headers?: Record<string, string> } | 'network error'
type Handlers = Record<string, Reply | ((request: InternalAxiosRequestConfig) => Reply | Promise<Reply>)>

const USER = { id: 'user-1', email: 'ana@example.com', display_name: 'Ana', language: 'en' }

export const OWNER = {
  id: 'membership-1',
  role: 'owner',
  display_name: 'Ana',
  permissions: Object.values(Permission).filter(
    (permission) => !['view_own_account', 'request_maintenance', 'perform_jobs'].includes(permission),
  ),
  portfolio: 'portfolio-1',
  portfolio_name: 'Riverside',
  portfolio_type: 'rental',
  base_currency: 'EUR',
  time_zone: 'UTC',
}

export const buildPage = (results: unknown[]) => ({ data: { results, next: null } })

export const buildError = (status: number, detail = '', attr: string | null = null) => ({
  status,
  data: { errors: [{ code: 'invalid', detail, attr }] },
})

/** Returns a handler whose requests wait until `sendReply` is called. */
export const createDeferredReply = () => {
  let sendReply!: (reply: Reply) => void
  const reply = new Promise<Reply>((resolve) => (sendReply = resolve))
  return { handler: () => reply, sendReply }
}

/** Answers requests by keys such as `GET /units`, and returns the list of requests made. Others get no response. */
export const stubApi = (handlers: Handlers) => {
  const requests: InternalAxiosRequestConfig[] = []
  httpClient.defaults.adapter = async (config) => {
    requests.push(config)
    const handler =
      handlers[`${config.method?.toUpperCase()} ${config.url?.replace('/api/v1', '')}`] ?? 'network error'
    const reply = typeof handler === 'function' ? await handler(config) : handler
    if (reply === 'network error') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    }
    const response = { status: 200, data: null, headers: {}, ...reply, statusText: '', config }
    if (response.status >= 400) {
      throw new AxiosError('Request failed', undefined, config, null, response)
    }
    return response
  }
  return requests
}

/** Opens the deep link `path` as an owner, against a stubbed API. */
export const renderScreen = async (path: string, handlers: Handlers = {}, phone = new FakePhone('')) => {
  const requests = stubApi({ 'GET /memberships': buildPage([OWNER]), ...handlers })
  phone.initialUrl = `lintel://${path}`
  await storeSession(phone, { token: 'token-1', user: USER as never, membershipId: OWNER.id })
  await renderApp(phone)
  return { phone, requests }
}
