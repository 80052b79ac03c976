import { useState } from 'react'

import Icon from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import OptionSheet from '@/components/forms/OptionSheet'
import type { ReadOptionsState } from '@/components/imports/useReadOptions'
import { t } from '@/lang/i18n'
import type { TableLayout } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

interface ColumnListProps extends ReadOptionsState {
  table: TableLayout
}

type ColumnMapping = Record<string, number[]>

const readMapping = ({ columns, available_fields }: TableLayout): ColumnMapping =>
  Object.fromEntries(
    available_fields.map(({ name }) => [
      name,
      columns.flatMap(({ field }, index) => (field === name ? [index] : [])),
    ]),
  )

/** Shows what each column is read as, and lets the user correct it. */
const ColumnList = ({ table, options, updateOptions }: ColumnListProps) => {
  const [isExpanded, setIsExpanded] = useState(false)
  const [editedIndex, setEditedIndex] = useState<number | null>(null)
  const isOpen = isExpanded || table.missing_fields.length > 0
  // The preview lags behind the latest correction.
  const mapping: ColumnMapping = options.column_mapping
    ? JSON.parse(options.column_mapping)
    : readMapping(table)
  const columns = table.columns
    .map(({ heading, samples }, index) => ({
      index,
      samples,
      isBlank: !heading && samples.length === 0,
      title: heading || t('imports.columnNumber', { number: index + 1 }),
      field: table.available_fields.find(({ name }) => mapping[name]?.includes(index)),
    }))
    .filter(({ isBlank }) => !isBlank)
  const editedColumn = columns.find(({ index }) => index === editedIndex)

  const assignColumn = (index: number, fieldName: string) => {
    const entries = table.available_fields.map(({ name, is_repeatable }) => {
      const otherIndexes = mapping[name]?.filter((other) => other !== index) ?? []
      return [name, name === fieldName ? [...(is_repeatable ? otherIndexes : []), index] : otherIndexes]
    })
    setIsExpanded(true)
    updateOptions({ column_mapping: JSON.stringify(Object.fromEntries(entries)) })
  }

  return (
    <>
      <RowCard>
        <ListRow
          title={t('imports.columns')}
          subtitle={t('imports.columnsUsed', {
            used: columns.filter(({ field }) => field).length,
            total: columns.length,
          })}
          leading={<Tile icon="table-column" />}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="outline" />}
          onPress={() => setIsExpanded(!isOpen)}
        />
        {isOpen &&
          columns.map(({ index, title, samples, field }) => (
            <ListRow
              key={index}
              title={title}
              subtitle={joinDetails(...samples)}
              badge={
                field
                  ? { label: field.title, tone: 'info' }
                  : { label: t('imports.notUsed'), tone: 'neutral' }
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
      </RowCard>
      {editedColumn && (
        <OptionSheet
          title={t('imports.columnQuestion', { column: editedColumn.title })}
          options={[
            { value: '', label: t('imports.notUsed') },
            ...table.available_fields.map(({ name, title }) => ({ value: name, label: title })),
          ]}
          value={editedColumn.field?.name ?? ''}
          onSelect={(fieldName) => assignColumn(editedColumn.index, fieldName)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  )
}

export default ColumnList
