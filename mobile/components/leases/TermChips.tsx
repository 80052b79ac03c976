import FilterChips from '@/components/common/FilterChips'
import { calculateTermEnd } from '@/components/leases/leaseValues'
import { t } from '@/lang/i18n'

const TERM_MONTHS = [6, 12, 24]

interface TermChipsProps {
  startDate: Date
  /** Empty for no end. */
  endDate: string
  onChange: (endDate: string) => void
}

const TermChips = ({ startDate, endDate, onChange }: TermChipsProps) => (
  <FilterChips
    isWrapping
    options={[
      { value: '', label: t('charges.noEnd') },
      ...TERM_MONTHS.map((count) => ({
        value: calculateTermEnd(startDate, count),
        label: t('leases.builder.months', { count }),
      })),
    ]}
    value={endDate}
    onChange={onChange}
  />
)

export default TermChips
