import { waitFor } from '@testing-library/react-native'

import { requireValue } from '@/utils/requireValue'

import { readRecordedMessages } from './server'

const POLL_OPTIONS = { interval: 200, timeout: 30_000 }

/** Waits for the message at `index` among the recorded ones that contain all of `texts`. */
const waitForMessage = (channel: 'email' | 'sms', texts: string[], index = 0): Promise<string> =>
  waitFor(() => {
    const messages: string[] = readRecordedMessages(channel)
    const matches = messages.filter((message) => texts.every((text) => message.includes(text)))
    return requireValue(matches[index], `${channel} message ${index} with ${texts.join(', ')}`)
  }, POLL_OPTIONS)

export const readSmsCode = async (phone: string, index: number) =>
  (await waitForMessage('sms', [phone], index)).match(/"body": "(\d{6})/)![1]!

export const readEmailCode = async (email: string, subject: string) =>
  (await waitForMessage('email', [email, subject])).match(/\/open\/[a-z-]+#([\w-]+)/)![1]!
