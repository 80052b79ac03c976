import { setLocale } from '@/lang/i18n'
import { formatTick } from '@/utils/chartTicks'

it.each([
  ['en', 500_000, '500k'],
  ['zh', 500_000, '50万'],
  ['ja', 2_000_000, '200万'],
  ['ja', 5_000, '5,000'],
])('abbreviates a tick in %s: %d as %s', (languageCode, tick, expectedText) => {
  setLocale({ languageCode, regionCode: 'US' })

  expect(formatTick(tick)).toBe(expectedText)
})
