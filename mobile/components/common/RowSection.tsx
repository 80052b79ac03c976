import { useState } from 'react'

import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Sheet from '@/components/common/Sheet'
import { t } from '@/lang/i18n'

const VISIBLE_ROW_COUNT = 6

interface RowSectionProps {
  title: string
  rows: (ListRowProps & { id: string })[]
}

/** The first few of `rows`, and a sheet that lists them all. It renders nothing without rows. */
const RowSection = ({ title, rows }: RowSectionProps) => {
  const [isOpen, setIsOpen] = useState(false)
  if (rows.length === 0) {
    return null
  }
  const selectRow = (row: ListRowProps) => {
    setIsOpen(false)
    row.onPress?.()
  }
  return (
    <>
      <SectionHeader
        title={title}
        action={
          rows.length > VISIBLE_ROW_COUNT && {
            label: t('home.seeAllCount', { count: rows.length }),
            onPress: () => setIsOpen(true),
          }
        }
      />
      <RowCard>
        {rows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
          <ListRow key={row.id} {...row} />
        ))}
      </RowCard>
      {isOpen && (
        <Sheet layout="list" title={title} onClose={() => setIsOpen(false)}>
          <PagedList
            query={{ data: rows, error: null, refetch: () => undefined }}
            renderRow={(row) => <ListRow {...row} onPress={() => selectRow(row)} />}
            emptyState={{ title: t('accounts.emptyTitle'), message: t('accounts.empty') }}
          />
        </Sheet>
      )}
    </>
  )
}

export default RowSection
