import { screen } from '@testing-library/react-native'
import axios from 'axios'

import { renderApp, storeSession } from '@/__tests__/support/renderApp'
import type { Session } from '@/context/SessionContext'
import { QueryPersister } from '@/offline/QueryPersister'
import { setServerUrl } from '@/services/httpClient'
import { fetchAllPages } from '@/services/pages'
import { createQueryClient } from '@/services/queryClient'

import { authorizeAs, SERVER_URL } from './accounts'
import { FaultProxy } from './FaultProxy'
import { FakePhone } from '../../dev/app/fakes/FakePhone'

const proxies: FaultProxy[] = []

afterEach(() => {
  proxies.splice(0).forEach((proxy) => proxy.stop())
  setServerUrl(SERVER_URL)
})

/** A phone that reaches the test server through a FaultProxy, which stops after the test. */
export class ProxiedPhone extends FakePhone {
  private constructor(
    proxyUrl: string,
    readonly proxy: FaultProxy,
  ) {
    super(proxyUrl)
  }

  static async create(session: Session): Promise<ProxiedPhone> {
    const proxy = new FaultProxy(Number(new URL(SERVER_URL).port))
    proxies.push(proxy)
    const phone = new ProxiedPhone(await proxy.start(), proxy)
    await storeSession(phone, session)
    return phone
  }

  setAirplaneMode(isEnabled: boolean): void {
    this.proxy.isServerReachable = !isEnabled
    if (isEnabled) {
      this.proxy.dropConnections()
    }
    this.network.setConnected(!isEnabled)
  }

  async listStoredQueryNames({ user }: Session): Promise<string[]> {
    const queryClient = createQueryClient(Infinity)
    await QueryPersister.open(this.adapters, queryClient, user.id)
    return queryClient.getQueriesData({}).map(([queryKey]) => String(queryKey[2]))
  }

  /** Starts the app again without anything that it would have stored while closing. */
  async killAndRestartApp(): Promise<void> {
    const rows = [...this.storage.rows]
    await screen.unmount()
    this.proxy.dropConnections()
    await new Promise((resolve) => setTimeout(resolve, 50))
    this.storage.rows.clear()
    rows.forEach(([key, value]) => this.storage.rows.set(key, value))
    await renderApp(this)
  }
}

/** Lists rows without the app's HTTP client, whose responses would tell the app that it is online. */
export const listServerRows = (session: Session, path: string) =>
  fetchAllPages<Record<string, unknown>>(async (cursor) => {
    const options = { ...authorizeAs(session), params: { cursor } }
    return (await axios.get(`${SERVER_URL}/api/v1${path}`, options)).data
  })
