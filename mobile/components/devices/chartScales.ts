import type { DeviceHistory, DeviceHistoryPoint } from '@/services/generated/api.schemas'

const MAX_STEP_COUNT = 4
const MIN_GAP_SECONDS = 2 * 60 * 60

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

/** Splits the points where the sensor was silent, so that no line suggests readings there. */
export const splitAtGaps = ({ points, interval_seconds }: DeviceHistory): DeviceHistoryPoint[][] => {
  const maxGapMs = Math.max(interval_seconds, MIN_GAP_SECONDS) * 1000
  const segments: DeviceHistoryPoint[][] = []
  let previousTime = -Infinity
  for (const point of points) {
    const time = Date.parse(point.start_at)
    if (time - previousTime > maxGapMs) {
      segments.push([])
    }
    segments.at(-1)?.push(point)
    previousTime = time
  }
  return segments
}
