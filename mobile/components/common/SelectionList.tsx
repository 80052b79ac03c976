import type { ReactNode } from 'react'

import Icon from '@/components/common/Icon'
import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import PagedList, { type ListQuery } from '@/components/common/PagedList'
import SectionHeader from '@/components/common/SectionHeader'
import type { StateViewProps } from '@/components/common/StateView'
import type { RowSelection } from '@/hooks/useRowSelection'
import { t } from '@/lang/i18n'

interface SelectionListProps<Row> {
  query: ListQuery<Row>
  selection: RowSelection<Row>
  header: ReactNode
  describeRow: (row: Row) => ListRowProps
  emptyState: StateViewProps
}

/** The rows that a bulk action will apply to. Pressing one includes it or leaves it out. */
const SelectionList = <Row extends { id: string }>({
  selection,
  header,
  describeRow,
  ...listProps
}: SelectionListProps<Row>) => (
  <PagedList
    {...listProps}
    header={
      <>
        {header}
        {!!listProps.query.data?.length && (
          <SectionHeader
            title={t('common.selectedCount', { count: selection.selectedRows.length })}
            action={{
              label: t(selection.isEverySelected ? 'common.selectNone' : 'common.selectAll'),
              onPress: selection.toggleAllRows,
            }}
          />
        )}
      </>
    }
    renderRow={(row) => (
      <ListRow
        {...describeRow(row)}
        isSelected={selection.isSelected(row)}
        trailing={!selection.isSelected(row) && <Icon name="circle-outline" />}
        onPress={() => selection.toggleRow(row)}
      />
    )}
  />
)

export default SelectionList
