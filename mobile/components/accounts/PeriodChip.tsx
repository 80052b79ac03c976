import { useState } from 'react'

import PeriodSheet from '@/components/accounts/PeriodSheet'
import Chip from '@/components/common/Chip'
import { type DateRange, formatDateRange } from '@/utils/dateRanges'

interface PeriodChipProps {
  value: DateRange
  onChange: (range: DateRange) => void
}

const PeriodChip = ({ value, onChange }: PeriodChipProps) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Chip icon="calendar-blank-outline" label={formatDateRange(value)} onPress={() => setIsOpen(true)} />
      {isOpen && <PeriodSheet initialRange={value} onSubmit={onChange} onClose={() => setIsOpen(false)} />}
    </>
  )
}

export default PeriodChip
