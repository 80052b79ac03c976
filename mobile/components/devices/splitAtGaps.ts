import type { DeviceHistory, DeviceHistoryPoint } from '@/services/generated/api.schemas'

const MIN_GAP_SECONDS = 2 * 60 * 60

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
