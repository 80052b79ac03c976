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
