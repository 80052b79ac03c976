import { format } from 'date-fns/format'
import { parse } from 'date-fns/parse'
import { useState } from 'react'

import type { DatePickerProps } from '@/adapters/DatePicker'
import Button from '@/components/common/Button'
import Sheet from '@/components/common/Sheet'
import { t } from '@/lang/i18n'

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

const BrowserDatePicker = ({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps) => {
  const pattern = INPUT_PATTERNS[mode]
  const [text, setText] = useState(format(initialValue, pattern))
  return (
    <Sheet
      layout="form"
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!text}
          onPress={() => onSelect(parse(text, pattern, initialValue))}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 14, fontSize: 18 }}
      />
    </Sheet>
  )
}

export default BrowserDatePicker
