export const requireValue = <Value>(value: Value | null | undefined, name: string): Value => {
  if (value === null || value === undefined) {
    throw new Error(`${name} is required, got ${value}`)
  }
  return value
}
