import DetailRow from '@/components/common/DetailRow'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import IssueList from '@/components/imports/IssueList'
import RecordCounts from '@/components/imports/RecordCounts'
import { t } from '@/lang/i18n'
import type { UnitImportPreview } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'

const TOTAL_NAMES = ['rent_total', 'deposit_total', 'arrears_total', 'credit_total'] as const

interface UnitImportSummaryProps {
  preview: UnitImportPreview
}

const UnitImportSummary = ({ preview }: UnitImportSummaryProps) => (
  <>
    {preview.changed_unit_count > 0 ? (
      <SectionHeader title={t('imports.units.willAdd')} />
    ) : (
      <Notice message={t('imports.nothingNew')} />
    )}
    <RecordCounts counts={preview.new_records} />
    <RowCard>
      {preview.totals.flatMap((totals) =>
        TOTAL_NAMES.filter((name) => isPositive(totals[name])).map((name) => (
          <DetailRow
            key={totals.currency + name}
            label={t(`imports.units.totals.${name}`)}
            value={formatMoney(totals[name], totals.currency)}
          />
        )),
      )}
      {preview.first_billing_date && (
        <DetailRow label={t('imports.units.firstBilling')} value={formatDate(preview.first_billing_date)} />
      )}
    </RowCard>
    <IssueList
      title={t('imports.warningCount', { count: preview.warning_count })}
      issues={preview.row_warnings}
      tone="warning"
    />
    {preview.sample_units.length > 0 && <SectionHeader title={t('imports.firstRows')} />}
    <RowCard>
      {preview.sample_units.map((unit, index) => (
        <ListRow
          key={index}
          title={unit.resident_name ?? t(unit.rent ? 'billing.noPayer' : 'properties.unitStatuses.vacant')}
          subtitle={unit.property_name}
          leading={<Tile label={unit.unit_label} />}
          value={unit.rent ? formatMoney(unit.rent, unit.currency) : undefined}
        />
      ))}
    </RowCard>
  </>
)

export default UnitImportSummary
