import { isTransientError } from '@/services/apiErrors'
import type { DeviceCommand, DeviceStateRequest } from '@/services/generated/api.schemas'
import { sendDeviceCommand } from '@/services/generated/devices'
import type { RequestOptions } from '@/services/httpClient'

const COMMAND_TIMEOUT_MS = 30_000
const ATTEMPT_TIMEOUT_MS = 5_000
const RETRY_DELAY_MS = 1_000

export interface CommandRequest {
  deviceId: string
  state: DeviceStateRequest
  /** When the user gave the command, in epoch milliseconds. */
  requestedAt: number
}

const latestRequests = new Map<string, CommandRequest>()

/**
 * Sends a command, and retries through a lost connection until it expires or a newer one replaces it.
 * Commands stay out of the durable write queue, since a pump must not start after the user has given up.
 */
export const sendCommandUntilExpired = async (
  request: CommandRequest,
  options: RequestOptions,
): Promise<DeviceCommand> => {
  const { deviceId, state, requestedAt } = request
  const getAgeMs = () => Math.max(Date.now() - requestedAt, 0)
  latestRequests.set(deviceId, request)

  while (getAgeMs() < COMMAND_TIMEOUT_MS && latestRequests.get(deviceId) === request) {
    try {
      const params = { age_seconds: Math.round(getAgeMs() / 1000) }
      return await sendDeviceCommand(deviceId, state, params, { ...options, timeout: ATTEMPT_TIMEOUT_MS })
    } catch (error) {
      if (!isTransientError(error)) {
        throw error
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
    }
  }
  throw new CommandExpiredError(`The command for deviceId=${deviceId} expired before the server answered`)
}

export class CommandExpiredError extends Error {}
