import type { ReactNode } from 'react'

import QueryView, { getVisibleData, type QueryState } from '@/components/common/QueryView'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string
  query: QueryState<Data>
  /** Renders the whole screen once the record is there. */
  children: (data: Data) => ReactNode
}

const QueryScreen = <Data,>({ title, query, children }: QueryScreenProps<Data>) => {
  const data = getVisibleData(query)
  if (data !== undefined) {
    return children(data)
  }
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollBody>
    </Screen>
  )
}

export default QueryScreen
