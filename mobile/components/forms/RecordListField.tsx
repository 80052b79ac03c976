import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import Button from '@/components/common/Button'
import PickerInput from '@/components/forms/PickerInput'
import type { RecordFieldProps } from '@/components/forms/RecordField'
import RecordSheet from '@/components/forms/RecordSheet'
import { useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { joinList } from '@/utils/text'

const MAX_NAMED_ROW_COUNT = 3

/** Its form value is the array of chosen records. */
const RecordListField = <Values extends FieldValues, Row extends { id: string }, Params>({
  source,
  params,
  ...props
}: RecordFieldProps<Values, Row, Params>) => {
  const {
    value: rows,
    setValue,
    errorMessage,
  } = useField<Values, Row[]>(props, { requiredMessage: t('common.form.requiredChoice') })
  const [isOpen, setIsOpen] = useState(false)
  const selectedIds = rows.map(({ id }) => id)
  const text =
    rows.length > MAX_NAMED_ROW_COUNT
      ? t('common.selectedCount', { count: rows.length })
      : joinList(rows.map((row) => source.describeRow(row).title))

  const toggleRow = (row: Row) =>
    setValue(selectedIds.includes(row.id) ? rows.filter(({ id }) => id !== row.id) : [...rows, row])
  const closeSheet = () => setIsOpen(false)
  return (
    <>
      <PickerInput
        {...props}
        text={text}
        errorMessage={errorMessage}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue([])}
      />
      {isOpen && (
        <RecordSheet
          title={props.label}
          source={source}
          params={params}
          selectedIds={selectedIds}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onSelect={toggleRow}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

export default RecordListField
