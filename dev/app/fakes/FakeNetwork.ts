import type { NetworkAdapter, Socket } from '@/adapters/network'

const createIdleSocket = (): Socket => ({
  onopen: null,
  onmessage: null,
  onerror: null,
  onclose: null,
  send: () => undefined,
  close: () => undefined,
})

export class FakeNetwork implements NetworkAdapter {
  readonly sockets: Socket[] = []

  private hasNetwork = true
  private readonly listeners = new Set<(hasNetwork: boolean) => void>()

  checkConnection = async () => this.hasNetwork

  addConnectionListener = (listener: (hasNetwork: boolean) => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  /** Without a server URL the socket stays idle, and the test calls its handlers. */
  openSocket = (url: string) => {
    const socket = url.startsWith('ws') ? new WebSocket(url) : createIdleSocket()
    this.sockets.push(socket)
    return socket
  }

  setConnected(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork
    this.listeners.forEach((listener) => listener(hasNetwork))
  }
}
