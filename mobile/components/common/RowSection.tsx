import { useState } from 'react'

import Button from '@/components/common/Button'
import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import RowCard from '@/components/common/RowCard'
import SectionHeader, { type SectionHeaderProps } from '@/components/common/SectionHeader'
import Sheet from '@/components/common/Sheet'
import { t } from '@/lang/i18n'

interface RowSectionProps extends Pick<SectionHeaderProps, 'title' | 'trailing'> {
  visibleCount?: number
  rows: (ListRowProps & { id: string })[]
}

/** The first few of `rows`, and a sheet that lists them all. It renders nothing without rows. */
const RowSection = ({ title, trailing, visibleCount = 6, rows }: RowSectionProps) => {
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
      <SectionHeader title={title} trailing={trailing} />
      <RowCard>
        {rows.slice(0, visibleCount).map((row) => (
          <ListRow key={row.id} {...row} />
        ))}
        {rows.length > visibleCount && (
          <Button
            variant="text"
            label={t('home.seeAllCount', { count: rows.length })}
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowCard>
      {isOpen && (
        <Sheet layout="list" title={title} onClose={() => setIsOpen(false)}>
          <PagedList
            query={{ data: rows, error: null, refetch: () => undefined }}
            renderRow={(row) => <ListRow {...row} onPress={row.onPress && (() => selectRow(row))} />}
            emptyState={{ title: t('accounts.emptyTitle'), message: t('accounts.empty') }}
          />
        </Sheet>
      )}
    </>
  )
}

export default RowSection
