import type { ReactNode } from 'react'

import Notice from '@/components/common/Notice'
import type { QueryState } from '@/components/common/QueryView'
import Skeleton from '@/components/common/Skeleton'
import { getErrorMessage } from '@/services/apiErrors'

interface PreviewViewProps<Data> {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

/** Shows what a form would do, or why the server would refuse it. */
const PreviewView = <Data,>({ query: { data, error }, children }: PreviewViewProps<Data>) => {
  if (data !== undefined) {
    return children(data)
  }
  return error ? <Notice tone="warning" message={getErrorMessage(error)} /> : <Skeleton rowCount={2} />
}

export default PreviewView
