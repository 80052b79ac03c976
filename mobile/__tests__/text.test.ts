import { labelVariables } from '@/components/messages/templateVariables'
import { setLocale, t } from '@/lang/i18n'
import { formatDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { attachMinusSigns, joinList } from '@/utils/text'
import { addDirectionMarks } from '@/utils/textDirection'

afterEach(() => setLocale({ languageCode: 'en', regionCode: 'GB' }))

it.each([
  ['de', '1A, 2B'],
  ['ar', '1A، 2B'],
  ['ja', '1A、2B'],
])('joins a list with the comma of %s', (languageCode, expected) => {
  setLocale({ languageCode, regionCode: null })

  expect(joinList(['1A', '2B'])).toBe(expected)
})

it('leaves the final dot off an Arabic currency symbol', () => {
  setLocale({ languageCode: 'ar', regionCode: 'AE' })

  expect(formatMoney('5', 'AED')).toMatch(/د\.إ\u200f$/)
})

it('ends a sentence with one full stop after an abbreviation', () => {
  expect(t('members.takesCredit', { amount: '100 kr.' })).toMatch(/ 100 kr\.$/)
})

it('keeps the day and the month of a date on one line', () => {
  setLocale({ languageCode: 'en', regionCode: 'GB' })

  expect(formatDate('2026-11-13')).toBe('13\u00a0Nov 2026')
})

it('attaches a minus sign to its amount', () => {
  expect(attachMinusSigns('A - B of -€5')).toBe('A - B of -\u2060€5')
})

it('shows template variables by their labels', () => {
  expect(labelVariables('Dear {{name}}, pay {{ due_amount }}')).toBe('Dear [Name], pay [Amount due]')
})

it('keeps an English template left to right around Arabic labels', () => {
  setLocale({ languageCode: 'ar', regionCode: 'AE' })

  expect(addDirectionMarks(labelVariables('Dear {{name}}'))).toBe('\u200e\u200eDear [الاسم]')
})
