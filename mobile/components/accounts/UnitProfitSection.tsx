import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import ProfitCard from '@/components/accounts/ProfitCard'
import SectionHeader from '@/components/common/SectionHeader'
import { useProfitAndLoss } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'
import { getPresetRange } from '@/utils/dateRanges'
import { getUnitName } from '@/utils/unitNames'

const UnitProfitSection = ({ unit }: { unit: Unit }) => {
  const navigation = useAppNavigation()
  const params = { unit: unit.id, ...getPresetRange('last6Months', unit.time_zone) }
  const subject = getUnitName(unit)
  const report = useProfitAndLoss(params).data
  if (!report || (report.categories.length === 0 && report.rate_pending_count === 0)) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={t('accounts.segments.profit')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.push('ProfitAndLoss', { ...params, subject }),
        }}
      />
      <ProfitCard report={report} params={params} subject={subject} />
      <CurrencyNotices report={report} />
    </>
  )
}

export default UnitProfitSection
