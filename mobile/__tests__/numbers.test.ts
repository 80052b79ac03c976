import { formatMoney, formatShortMoney } from '@/utils/money'
import { parseDecimal } from '@/utils/numbers'

it.each([
  ['1000', '.', '1000'],
  ['1,000', '.', '1000'],
  ['1,234.50', '.', '1234.50'],
  ['12,5', '.', '12.5'],
  ['0,125', '.', '0.125'],
  ['1.234,50', ',', '1234.50'],
  ['1 234,5', ',', '1234.5'],
  ['12.50', ',', '12.50'],
  ['١٢٫٥', '٫', '12.5'],
  ['1.2.3', '.', null],
  ['1e5', '.', null],
])('parses %s with the decimal separator %s as %s', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected)
})

it('formats money with ISO 4217 places', () => {
  expect(formatMoney('1500.5', 'IQD')).toBe('IQD\u00a01,500.500')
})

it.each([
  ['42150.00', '€42,150'],
  ['42150.50', '€42,150.50'],
])('shortens %s only when its fraction is zero', (amount, expected) => {
  expect(formatShortMoney(amount, 'EUR')).toBe(expected)
})
