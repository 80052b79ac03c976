import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

const DEBOUNCE_MS = 250

/** Returns `value` once it has stopped changing. Values are compared as JSON. */
export const useDebouncedValue = <Value>(value: Value): Value => {
  const json = JSON.stringify(value)
  const [settledJson, setSettledJson] = useState(json)

  useEffect(() => {
    const applyValue = debounce(() => setSettledJson(json), DEBOUNCE_MS)
    applyValue()
    return applyValue.cancel
  }, [json])

  return useMemo(() => JSON.parse(settledJson), [settledJson])
}
