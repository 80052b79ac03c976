import { useState } from 'react'

import type { LocalFile } from '@/adapters/files'
import type { UnitFileRequest } from '@/services/generated/api.schemas'

export type ReadOptions = Pick<
  UnitFileRequest,
  'column_mapping' | 'date_order' | 'decimal_separator' | 'encoding' | 'sheet'
>

export interface ReadOptionsState {
  options: ReadOptions
  updateOptions: (changes: ReadOptions) => void
}

/** Holds the corrections to how `file` is read. Choosing another file discards them. */
export const useReadOptions = (file: LocalFile | null): ReadOptionsState => {
  const [state, setState] = useState<{ uri?: string; options: ReadOptions }>({ options: {} })
  const options = state.uri === file?.uri ? state.options : {}
  return {
    options,
    updateOptions: (changes) => setState({ uri: file?.uri, options: { ...options, ...changes } }),
  }
}
