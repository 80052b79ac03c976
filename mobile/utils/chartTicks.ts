import { getLanguageTag, t } from '@/lang/i18n'
import { formatNumber } from '@/utils/numbers'

const MAX_STEP_COUNT = 4

/** Returns at least two round, ascending axis values that enclose `values`. */
export const calculateTicks = (values: number[]): number[] => {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)]
  const minStep = (maxValue - minValue) / MAX_STEP_COUNT || 1
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude
  const firstIndex = Math.floor(minValue / step)
  const stepCount = Math.max(Math.ceil(maxValue / step) - firstIndex, 1)
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstIndex + index) * step)
}

// Hermes has no compact notation on iOS.
export const formatTick = (tick: number): string => {
  // Chinese and Japanese count in units of 10,000.
  if (/^(zh|ja)/.test(getLanguageTag())) {
    return Math.abs(tick) >= 1e4 ? `${formatNumber(tick / 1e4)}万` : formatNumber(tick)
  }
  if (Math.abs(tick) >= 1e6) {
    return t('reports.millions', { value: formatNumber(tick / 1e6) })
  }
  return Math.abs(tick) >= 1e3
    ? t('reports.thousands', { value: formatNumber(tick / 1e3) })
    : formatNumber(tick)
}
