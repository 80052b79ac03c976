import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onerror' | 'onclose' | 'send' | 'close'>

export interface NetworkAdapter {
  /** Resolves to false when the phone has no network at all, as in airplane mode. */
  checkConnection: () => Promise<boolean>
  /** Returns a function that removes the listener. */
  addConnectionListener: (listener: (hasNetwork: boolean) => void) => () => void
  openSocket: (url: string) => Socket
}

// `isInternetReachable` is ignored: the server may be on the local network.
const hasNetwork = ({ isConnected }: NetworkState): boolean => isConnected !== false

export const network: NetworkAdapter = {
  checkConnection: () => getNetworkStateAsync().then(hasNetwork),
  addConnectionListener: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)))
    return () => subscription.remove()
  },
  openSocket: (url) => new WebSocket(url),
}
