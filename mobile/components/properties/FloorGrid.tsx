import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon from '@/components/common/Icon'
import LegendItem from '@/components/common/LegendItem'
import Touchable from '@/components/common/Touchable'
import { UNIT_STATES } from '@/components/properties/unitStates'
import { t } from '@/lang/i18n'
import { type UnitGridCell, UnitGridState } from '@/services/generated/api.schemas'
import { CONTROL_RADIUS, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

// The longest label that fits a cell in a row of four.
const MAX_SHORT_LABEL_LENGTH = 4
const CELL_PADDING = 3

interface FloorGridProps {
  units: UnitGridCell[]
  onSelect: (unit: UnitGridCell) => void
}

const FloorGrid = ({ units, onSelect }: FloorGridProps) => {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const floors = [...new Set(units.map(({ floor }) => floor))]
  const hasLongLabels = units.some(({ label }) => label.length * fontScale > MAX_SHORT_LABEL_LENGTH)

  const renderCell = (unit: UnitGridCell) => {
    const { tone, icon } = UNIT_STATES[unit.state]
    return (
      <Touchable
        key={unit.id}
        aria-label={`${unit.label}, ${t(`units.states.${unit.state}`)}`}
        onPress={() => onSelect(unit)}
        style={[styles.slot, hasLongLabels && styles.wideSlot]}
      >
        <View style={[styles.cell, { backgroundColor: colors[`${tone}Fill`] }]}>
          <AppText variant="badge" color={tone} numberOfLines={1} style={styles.label}>
            {unit.label}
          </AppText>
          {icon && <Icon name={icon} size={14} color={tone} />}
        </View>
      </Touchable>
    )
  }

  return (
    <View style={styles.grid}>
      {floors.map((floor) => (
        <View key={floor ?? 'none'} style={styles.floor}>
          <View style={styles.floorNumber}>
            <AppText variant="secondary">{floor ?? '–'}</AppText>
          </View>
          <View style={styles.cells}>{units.filter((unit) => unit.floor === floor).map(renderCell)}</View>
        </View>
      ))}
      <View style={styles.legend}>
        {Object.values(UnitGridState)
          .filter((state) => units.some((unit) => unit.state === state))
          .map((state) => (
            <LegendItem
              key={state}
              label={t(`units.states.${state}`)}
              color={UNIT_STATES[state].legendColor}
            />
          ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { padding: 12, paddingStart: 14 },
  floor: { flexDirection: 'row' },
  floorNumber: { minWidth: 20, height: TOUCH_TARGET + 2 * CELL_PADDING, justifyContent: 'center' },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  slot: { width: '25%', padding: CELL_PADDING },
  wideSlot: { width: '33.3%' },
  cell: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: CONTROL_RADIUS,
  },
  label: { flexShrink: 1, fontSize: 13 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, paddingTop: 10 },
})

export default FloorGrid
