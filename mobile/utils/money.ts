import Big from 'big.js'

import { getDecimalPlaces } from '@/config/currencies'
import { getNumberFormat } from '@/utils/numbers'

// In a right-to-left amount, "US$" displays as "$US" unless direction marks enclose it.
const RIGHT_TO_LEFT_LATIN_SYMBOL = /^(\u200f.*\s)([A-Z]+\S?)$/
// The last dot of an Arabic currency symbol would double the full stop of a sentence.
const ARABIC_SYMBOL_FINAL_DOT = /\.(?=\u200f$)/

const formatCurrency = (amount: string, currency: string, places: number): string =>
  getNumberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: places,
    maximumFractionDigits: places,
  })
    .format(Big(amount).round(places, Big.roundHalfUp).toNumber())
    .replace(ARABIC_SYMBOL_FINAL_DOT, '')
    .replace(RIGHT_TO_LEFT_LATIN_SYMBOL, '$1\u200f$2\u200e\u200f')

export const formatMoney = (amount: string, currency: string): string =>
  formatCurrency(amount, currency, getDecimalPlaces(currency))

/** Leaves out a zero fraction, for headline figures: €42,150 but €42,150.50. */
export const formatShortMoney = (amount: string, currency: string): string =>
  Big(amount).mod(1).eq(0) ? formatCurrency(amount, currency, 0) : formatMoney(amount, currency)

/** Leaves out the currency symbol: 1,000.00. */
export const formatMoneyDigits = (amount: string, currency: string): string =>
  getNumberFormat({
    minimumFractionDigits: getDecimalPlaces(currency),
    maximumFractionDigits: getDecimalPlaces(currency),
  }).format(Number(amount))

export const getCurrencySymbol = (currency: string): string =>
  formatCurrency('0', currency, 0).replace('0', '').trim()

export const sumAmounts = (amounts: string[]): string =>
  amounts.reduce((total, amount) => total.plus(amount), Big(0)).toFixed()

export const isPositive = (amount: string): boolean => Big(amount).gt(0)
