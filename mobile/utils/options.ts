export interface Option<Value extends string = string> {
  value: Value
  label: string
  description?: string
}

export interface ChoiceProps<Value extends string> {
  options: Option<Value>[]
  value: Value
  onChange: (value: NoInfer<Value>) => void
}

/** Builds options from a list of values or a generated enum object. */
export const buildOptions = <const Value extends string>(
  values: readonly Value[] | Record<string, Value>,
  getLabel: (value: Value) => string,
): Option<Value>[] => Object.values<Value>(values).map((value) => ({ value, label: getLabel(value) }))
