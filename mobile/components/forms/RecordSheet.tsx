import type { ReactNode } from 'react'

import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import PagedList, { type ListQuery } from '@/components/common/PagedList'
import SearchBar from '@/components/common/SearchBar'
import Sheet from '@/components/common/Sheet'
import type { StateViewProps } from '@/components/common/StateView'
import { useSearch } from '@/hooks/useSearch'

/** How to search one kind of record and show it. Define it outside a component, since it holds a hook. */
export interface RecordSource<Row, Params> {
  useRows: (params: Params & { search?: string }) => ListQuery<Row>
  describeRow: (row: Row) => ListRowProps
  getEmptyState: () => StateViewProps
}

interface RecordSheetProps<Row, Params> {
  title: string
  source: RecordSource<Row, Params>
  params: Params
  selectedIds?: string[]
  footer?: ReactNode
  onSelect: (row: Row) => void
  onClose: () => void
}

/** A sheet that searches and pages records on the server. */
const RecordSheet = <Row extends { id: string }, Params>({
  title,
  source,
  params,
  selectedIds = [],
  footer,
  onSelect,
  onClose,
}: RecordSheetProps<Row, Params>) => {
  const { useRows, describeRow, getEmptyState } = source
  const search = useSearch()
  const rows = useRows({ ...params, search: search.query })
  return (
    <Sheet layout="list" title={title} footer={footer} onClose={onClose}>
      <PagedList
        query={rows}
        header={<SearchBar search={search} />}
        renderRow={(row) => (
          <ListRow
            {...describeRow(row)}
            isSelected={selectedIds.includes(row.id)}
            onPress={() => onSelect(row)}
          />
        )}
        isFiltered={!!search.query}
        emptyState={getEmptyState()}
      />
    </Sheet>
  )
}

export default RecordSheet
