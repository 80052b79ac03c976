import { useState } from 'react'

export interface RowSelection<Row> {
  selectedRows: Row[]
  isEverySelected: boolean
  isSelected: (row: Row) => boolean
  toggleRow: (row: Row) => void
  toggleAllRows: () => void
}

/** Tracks which of `rows` are selected. A row follows `isSelectedByDefault` until it is toggled. */
export const useRowSelection = <Row extends { id: string }>(
  rows: Row[],
  isSelectedByDefault: (row: Row) => boolean = () => true,
): RowSelection<Row> => {
  const [overrides, setOverrides] = useState<Partial<Record<string, boolean>>>({})
  const isSelected = (row: Row) => overrides[row.id] ?? isSelectedByDefault(row)
  const selectedRows = rows.filter(isSelected)
  const isEverySelected = selectedRows.length === rows.length
  return {
    selectedRows,
    isEverySelected,
    isSelected,
    toggleRow: (row) => setOverrides({ ...overrides, [row.id]: !isSelected(row) }),
    toggleAllRows: () => setOverrides(Object.fromEntries(rows.map(({ id }) => [id, !isEverySelected]))),
  }
}
