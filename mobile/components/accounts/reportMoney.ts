import Big from 'big.js'

import type { ProfitAndLoss } from '@/services/generated/api.schemas'
import { formatMoney, formatShortMoney } from '@/utils/money'

export type ConvertedReport = Pick<ProfitAndLoss, 'currency' | 'display_currency' | 'rate_pending_count'>

export interface ReportMoney {
  currency: string
  convertAmount: (baseAmount: string) => string
  formatAmount: (baseAmount: string) => string
  formatHeadline: (baseAmount: string) => string
}

/** Shows a report's base amounts in the user's display currency, if that has a rate. */
export const getReportMoney = (report: ConvertedReport): ReportMoney => {
  const display = report.display_currency
  const currency = display?.rate ? display.currency : report.currency
  const convertAmount = (baseAmount: string) =>
    Big(baseAmount)
      .div(display?.rate ?? 1)
      .toFixed()
  return {
    currency,
    convertAmount,
    formatAmount: (baseAmount) => formatMoney(convertAmount(baseAmount), currency),
    formatHeadline: (baseAmount) => formatShortMoney(convertAmount(baseAmount), currency),
  }
}
