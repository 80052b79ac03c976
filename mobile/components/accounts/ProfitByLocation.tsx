import { describeInAndOut, describeMargin, getProfitValue } from '@/components/accounts/profitLabels'
import { getReportMoney } from '@/components/accounts/reportMoney'
import { type ProfitProps, useOpenLedger } from '@/components/accounts/useOpenLedger'
import RowSection from '@/components/common/RowSection'
import Tile from '@/components/common/Tile'
import { PROPERTY_ICONS } from '@/components/properties/recordSources'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { UnitProfit } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

/** The properties of a portfolio's report, or the units of a property's. */
const ProfitByLocation = (props: ProfitProps) => {
  const { report, params, subject } = props
  const navigation = useAppNavigation()
  const openLedger = useOpenLedger(props)
  const money = getReportMoney(report)

  const openUnit = ({ id, name }: UnitProfit) =>
    id
      ? navigation.push('ProfitAndLoss', { ...params, unit: id, subject: `${subject} ${name}` })
      : openLedger({ is_unassigned: true }, t('accounts.wholeBuilding'))

  return (
    <>
      <RowSection
        title={t('accounts.byProperty')}
        rows={report.properties.map((property) => ({
          id: property.id,
          title: property.name,
          subtitle: joinDetails(
            t('accounts.unitCount', { count: property.unit_count }),
            describeMargin(property),
          ),
          leading: <Tile icon={PROPERTY_ICONS[property.kind]} />,
          ...getProfitValue(property, money),
          onPress: () =>
            navigation.push('ProfitAndLoss', { ...params, property: property.id, subject: property.name }),
        }))}
      />
      <RowSection
        title={t('accounts.byUnit')}
        rows={report.units.map((unit) => ({
          id: unit.id ?? 'unassigned',
          title: unit.name ? `${subject} ${unit.name}` : t('accounts.wholeBuilding'),
          subtitle: describeInAndOut(unit, money),
          leading: unit.name ? <Tile label={unit.name} /> : <Tile icon="office-building-outline" />,
          ...getProfitValue(unit, money),
          onPress: () => openUnit(unit),
        }))}
      />
    </>
  )
}

export default ProfitByLocation
