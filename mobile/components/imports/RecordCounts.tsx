import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import { t } from '@/lang/i18n'
import type { ImportedRecordCounts } from '@/services/generated/api.schemas'
import { formatNumber } from '@/utils/numbers'

const COUNT_NAMES = ['property_count', 'unit_count', 'tenant_count', 'owner_count', 'lease_count'] as const

interface RecordCountsProps {
  counts: ImportedRecordCounts
}

const RecordCounts = ({ counts }: RecordCountsProps) => (
  <RowCard>
    {COUNT_NAMES.filter((name) => counts[name] > 0).map((name) => (
      <DetailRow key={name} label={t(`imports.units.counts.${name}`)} value={formatNumber(counts[name])} />
    ))}
  </RowCard>
)

export default RecordCounts
