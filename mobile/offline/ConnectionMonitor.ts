import { focusManager } from '@tanstack/react-query'
import { isAxiosError } from 'axios'

import type { NetworkAdapter } from '@/adapters/network'
import { Observable } from '@/offline/Observable'
import { getErrorStatus, isNetworkError } from '@/services/apiErrors'
import { httpClient } from '@/services/httpClient'

const GATEWAY_STATUSES = [502, 503, 504]

/** `unreachable` means that the phone has a network, but the last request did not reach the server. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable'

/** Derives the connection status from the phone's network state and the outcome of every request. */
export class ConnectionMonitor {
  readonly status = new Observable<ConnectionStatus>('online')

  private hasNetwork = true

  constructor(private readonly network: NetworkAdapter) {}

  /** Returns a function that stops monitoring. */
  startMonitoring(): () => void {
    const setHasNetwork = (hasNetwork: boolean) => {
      if (hasNetwork !== this.hasNetwork) {
        this.hasNetwork = hasNetwork
        this.setReachable(hasNetwork)
      }
    }
    // If the state cannot be read, the outcome of the next request decides.
    const checkNetwork = () =>
      void this.network.checkConnection().then(setHasNetwork, () => setHasNetwork(true))
    const interceptorId = httpClient.interceptors.response.use(
      (response) => {
        this.setReachable(true)
        return response
      },
      (error: unknown) => {
        if (isAxiosError(error)) {
          this.setReachable(!isNetworkError(error) && !GATEWAY_STATUSES.includes(getErrorStatus(error) ?? 0))
        }
        throw error
      },
    )
    const removeNetworkListener = this.network.addConnectionListener(setHasNetwork)
    // The system reports no network change to an app in the background.
    const removeFocusListener = focusManager.subscribe(checkNetwork)
    checkNetwork()
    return () => {
      httpClient.interceptors.response.eject(interceptorId)
      removeNetworkListener()
      removeFocusListener()
    }
  }

  setReachable(isReachable: boolean): void {
    const failureStatus = this.hasNetwork ? 'unreachable' : 'offline'
    this.status.setValue(isReachable ? 'online' : failureStatus)
  }

  /** Calls `listener` on reconnect and when the app returns to the foreground. Returns a function that removes it. */
  addResumeListener(listener: () => void): () => void {
    const removeStatusListener = this.status.subscribe(
      () => this.status.getValue() === 'online' && listener(),
    )
    const removeFocusListener = focusManager.subscribe((isFocused) => isFocused && listener())
    return () => {
      removeStatusListener()
      removeFocusListener()
    }
  }
}
