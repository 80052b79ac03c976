import { AxiosError } from 'axios'

import { CommandExpiredError, sendCommandUntilExpired } from '@/services/deviceCommands'
import { sendDeviceCommand } from '@/services/generated/devices'

jest.mock('@/services/generated/devices')

const sendRequest = jest.mocked(sendDeviceCommand)

const startCommand = (on: boolean) =>
  sendCommandUntilExpired({ deviceId: 'pump', state: { on }, requestedAt: Date.now() }, {}).catch(
    (error) => error,
  )

const reconnectAfter = async (delayMs: number) => {
  await jest.advanceTimersByTimeAsync(delayMs)
  sendRequest.mockReset().mockResolvedValue({ id: 'command', on: true, level: null, status: 'pending' })
  await jest.advanceTimersByTimeAsync(1_000)
}

beforeEach(() => {
  jest.useFakeTimers()
  sendRequest.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
})

afterEach(() => jest.useRealTimers())

it('sends a command with its age when the connection returns within 30 seconds', async () => {
  void startCommand(true)

  await reconnectAfter(19_500)

  expect(sendRequest.mock.calls.map(([, , params]) => params)).toEqual([{ age_seconds: 20 }])
})

it('never sends a command when the connection returns later', async () => {
  const result = startCommand(true)

  await reconnectAfter(29_500)

  expect(await result).toBeInstanceOf(CommandExpiredError)
  expect(sendRequest).not.toHaveBeenCalled()
})

it('sends only the newer of two waiting commands', async () => {
  void startCommand(true)
  void startCommand(false)

  await reconnectAfter(500)

  expect(sendRequest.mock.calls.map(([, state]) => state)).toEqual([{ on: false }])
})
