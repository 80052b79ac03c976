import { type ReactNode, useState } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'

import Button from '@/components/common/Button'
import FilterChips from '@/components/common/FilterChips'
import { getFieldNames } from '@/hooks/useField'

const PAGE_SIZE = 20

interface UnitFieldPagesProps<Values extends FieldValues, Row> {
  form: UseFormReturn<Values>
  units: Row[]
  /** `autoFocus` belongs on the unit's first input, which scrolls a new page's start into view. */
  renderFields: (unit: Row, row: { index: number; autoFocus: boolean }) => ReactNode
}

/** Mounts the fields of one page of `units`, since hundreds of inputs stall a phone. The form keeps every value. */
const UnitFieldPages = <Values extends FieldValues, Row extends { label: string }>({
  form,
  units,
  renderFields,
}: UnitFieldPagesProps<Values, Row>) => {
  const [pageIndex, setPageIndex] = useState(0)
  const pages = Array.from({ length: Math.ceil(units.length / PAGE_SIZE) }, (_, index) =>
    units.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  )
  const pageLabels = pages.map((page) => [...new Set([page[0]?.label, page.at(-1)?.label])].join(' – '))
  const nextLabel = pageLabels[pageIndex + 1]

  // Submitting validates only mounted fields, so what was typed is checked before its page closes.
  const openPage = async (index: number) => {
    const mountedNames = [...getFieldNames(form.control)] as Path<Values>[]
    const filledNames = mountedNames.filter((name) => form.getValues(name))
    if (await form.trigger(filledNames, { shouldFocus: true })) {
      setPageIndex(index)
    }
  }

  return (
    <>
      {pages.length > 1 && (
        <FilterChips
          options={pageLabels.map((label, index) => ({ value: String(index), label }))}
          value={String(pageIndex)}
          onChange={(value) => void openPage(Number(value))}
        />
      )}
      {pages[pageIndex]?.map((unit, index) =>
        renderFields(unit, { index: pageIndex * PAGE_SIZE + index, autoFocus: pageIndex > 0 && index === 0 }),
      )}
      {!!nextLabel && (
        <Button
          isCompact
          variant="outlined"
          icon="arrow-right"
          label={nextLabel}
          onPress={() => openPage(pageIndex + 1)}
        />
      )}
    </>
  )
}

export default UnitFieldPages
