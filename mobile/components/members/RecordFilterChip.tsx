import { useState } from 'react'

import Chip from '@/components/common/Chip'
import RecordSheet, { type RecordSource } from '@/components/forms/RecordSheet'

interface RecordFilterChipProps<Row> {
  label: string
  source: RecordSource<Row, object>
  value: Row | null
  onChange: (row: Row | null) => void
}

/** A chip that picks a record to filter by, and clears it when pressed again. */
const RecordFilterChip = <Row extends { id: string }>({
  label,
  source,
  value,
  onChange,
}: RecordFilterChipProps<Row>) => {
  const [isOpen, setIsOpen] = useState(false)
  if (value) {
    return (
      <Chip isSelected icon="close" label={source.describeRow(value).title} onPress={() => onChange(null)} />
    )
  }

  const selectRow = (row: Row) => {
    setIsOpen(false)
    onChange(row)
  }
  return (
    <>
      <Chip icon="chevron-down" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <RecordSheet
          title={label}
          source={source}
          params={{}}
          onSelect={selectRow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default RecordFilterChip
