import { useState } from 'react'

import { useDebouncedValue } from '@/hooks/useDebouncedValue'

export interface Search {
  text: string
  setText: (text: string) => void
  /** The debounced text to send to the API, or undefined when it is blank. */
  query: string | undefined
}

export const useSearch = (): Search => {
  const [text, setText] = useState('')
  return { text, setText, query: useDebouncedValue(text.trim()) || undefined }
}
