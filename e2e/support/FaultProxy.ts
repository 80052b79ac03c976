import { once } from 'node:events'
import http from 'node:http'
import net, { type AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'

const HOST = '127.0.0.1'

/** With `dropResponse` and `holdResponse` the server has handled the request. */
export type Fault = 'dropRequest' | 'dropResponse' | 'holdResponse' | 'badGateway' | null

/** A loopback proxy to the test server that injects network faults. */
export class FaultProxy {
  /** Chooses the fault for a write, which is a request with an idempotency key. */
  selectFault: (path: string) => Fault = () => null
  isServerReachable = true
  forwardsWebSockets = true
  readonly writePaths: string[] = []

  private readonly connections = new Set<Duplex>()
  private readonly server = http
    .createServer({ keepAliveTimeout: 0 }, (request, response) => this.forwardRequest(request, response))
    .on('upgrade', (request, socket) => this.forwardWebSocket(request, socket))
    .on('connection', (socket) => this.connections.add(socket))

  constructor(private readonly targetPort: number) {}

  /** Resolves to the proxy's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, HOST), 'listening')
    return `http://${HOST}:${(this.server.address() as AddressInfo).port}`
  }

  stop(): void {
    this.server.close()
    this.dropConnections()
  }

  dropConnections(): void {
    this.connections.forEach((socket) => socket.destroy())
    this.connections.clear()
  }

  private forwardRequest(request: http.IncomingMessage, response: http.ServerResponse): void {
    const { method, headers, url: path = '' } = request
    let fault: Fault = this.isServerReachable ? null : 'dropRequest'
    if (!fault && headers['idempotency-key']) {
      this.writePaths.push(path)
      fault = this.selectFault(path)
    }
    if (fault === 'dropRequest') {
      request.socket.destroy()
    } else if (fault === 'badGateway') {
      response.writeHead(502).end()
    } else {
      const upstream = http.request({ host: HOST, port: this.targetPort, method, headers, path }, (reply) => {
        if (fault) {
          reply.resume().on('end', () => fault === 'dropResponse' && request.socket.destroy())
        } else {
          reply.pipe(response.writeHead(reply.statusCode!, reply.headers))
        }
      })
      request.pipe(upstream).on('error', () => request.socket.destroy())
    }
  }

  private forwardWebSocket(request: http.IncomingMessage, socket: Duplex): void {
    if (!this.isServerReachable || !this.forwardsWebSockets) {
      socket.destroy()
      return
    }
    const upstream = net.connect(this.targetPort, HOST)
    this.connections.add(upstream)
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`)
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`)
    socket.on('error', () => upstream.destroy()).pipe(upstream)
    upstream.on('error', () => socket.destroy()).pipe(socket)
  }
}
