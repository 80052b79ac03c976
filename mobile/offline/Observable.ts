/** A value that React components read with `useSyncExternalStore`. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>()

  constructor(private value: Value) {}

  getValue = (): Value => this.value

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value
      this.listeners.forEach((listener) => listener())
    }
  }
}
