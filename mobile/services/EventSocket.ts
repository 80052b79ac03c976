import type { NetworkAdapter, Socket } from '@/adapters/network'
import { getBackoffMs } from '@/offline/backoff'
import type { RecordType } from '@/services/generated/api.schemas'

// The server sends a heartbeat every 25 s. A socket on a dead network stays open, but silent.
const IDLE_TIMEOUT_MS = 60_000
const CONNECT_TIMEOUT_MS = 15_000
const RECENT_MESSAGE_MS = 2_000
const ACCESS_CLOSE_CODES = [4401, 4403]

export type ServerEvent =
  | { type: 'ready' | 'heartbeat' }
  | { type: 'change'; record_type: RecordType }
  | { type: 'write_result'; idempotency_key: string }

interface EventSocketOptions {
  serverUrl: string
  token: string
  membershipId: string
  onEvent: (event: ServerEvent) => void
  /** Called when the server has refused the token or the membership. */
  onAccessDenied: () => void
}

/** A WebSocket to the server's events that reconnects until `close` is called. */
export class EventSocket {
  private socket: Socket | null = null
  private failureCount = 0
  private lastMessageTime = 0
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly network: NetworkAdapter,
    private readonly options: EventSocketOptions,
  ) {}

  /** Connects now, replacing any earlier connection. */
  connect(): void {
    const { serverUrl, token, membershipId, onEvent, onAccessDenied } = this.options
    this.close()
    const socket = this.network.openSocket(`${serverUrl.replace(/^http/, 'ws')}/api/v1/events`)
    this.socket = socket
    this.scheduleReconnect(CONNECT_TIMEOUT_MS)

    socket.onopen = () => socket.send(JSON.stringify({ token, membership: membershipId }))
    socket.onmessage = ({ data }) => {
      this.failureCount = 0
      this.lastMessageTime = Date.now()
      this.scheduleReconnect(IDLE_TIMEOUT_MS)
      onEvent(JSON.parse(data))
    }
    // Every error is followed by a close event.
    socket.onerror = () => undefined
    socket.onclose = ({ code }) => {
      this.lastMessageTime = 0
      this.scheduleReconnect(getBackoffMs(this.failureCount++))
      if (ACCESS_CLOSE_CODES.includes(code)) {
        onAccessDenied()
      }
    }
  }

  /** Reconnects unless a message has just arrived, since a network change or suspension can silence a socket. */
  resumeConnection(): void {
    if (Date.now() - this.lastMessageTime > RECENT_MESSAGE_MS) {
      this.connect()
    }
  }

  close(): void {
    clearTimeout(this.timer)
    if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close()
      this.socket = null
    }
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(() => this.connect(), delayMs)
  }
}
