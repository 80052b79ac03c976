import Big from 'big.js'

import { getFormatLocale, t } from '@/lang/i18n'

// Constructing a format is slow on Hermes, and a list formats several values per row.
const numberFormats = new Map<string, Intl.NumberFormat>()

export const getNumberFormat = (options: Intl.NumberFormatOptions): Intl.NumberFormat => {
  const cacheKey = JSON.stringify([getFormatLocale(), options])
  const format = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(getFormatLocale(), options)
  numberFormats.set(cacheKey, format)
  return format
}

export const formatNumber = (value: number | string, maximumFractionDigits = 2): string =>
  getNumberFormat({ maximumFractionDigits }).format(Number(value))

export const formatQuantity = (value: number | string, unit = '', maximumFractionDigits = 2): string =>
  `${formatNumber(value, maximumFractionDigits)} ${unit}`.trim()

export const formatArea = (areaSqm: string): string => formatQuantity(areaSqm, t('units.areaUnit'))

/** Formats 72.5 as "72.5%". */
export const formatPercent = (percent: number | string, maximumFractionDigits = 0): string =>
  getNumberFormat({ style: 'percent', maximumFractionDigits }).format(Number(percent) / 100)

/** Formats `part` as a percentage of `total`, rounded down so that 100% means all of it. */
export const formatProgress = (part: string, total: string): string =>
  formatPercent(Big(part).times(100).div(total).toFixed(0, Big.roundDown))

export const isDecimal = (text: string): boolean => /^-?\d+(\.\d+)?$/.test(text)

/**
 * Turns a typed number into a decimal string, or returns null when it is not a number.
 *
 * The separator that is not `decimalSeparator` groups thousands where it can ("1,000"), and is
 * otherwise read as a decimal separator ("12,5"), since some keypads offer only one of the two.
 */
export const parseDecimal = (text: string, decimalSeparator: string): string | null => {
  const latinText = text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c]/g, '')
  const groupSeparator = decimalSeparator === ',' ? '.' : ','
  const groupedPattern = new RegExp(
    `^-?[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+([^\\d${groupSeparator}]\\d*)?$`,
  )
  const decimal = (groupedPattern.test(latinText) ? latinText.replaceAll(groupSeparator, '') : latinText)
    .replace(',', '.')
    .replace(/^\./, '0.')
    .replace(/\.$/, '')
  return isDecimal(decimal) ? decimal : null
}
