import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import AppText from '@/components/common/AppText'
import Touchable from '@/components/common/Touchable'

interface SwitchRowProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  /** Adds the padding of a row inside a RowCard. */
  isInCard?: boolean
}

const SwitchRow = ({ label, hint, value, onChange, isDisabled, isInCard }: SwitchRowProps) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    disabled={isDisabled}
    onPress={() => onChange(!value)}
    style={[styles.row, isInCard && styles.cardRow]}
  >
    <View style={styles.texts}>
      <AppText>{label}</AppText>
      {!!hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} />
    </View>
  </Touchable>
)

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 16 },
  cardRow: { paddingHorizontal: 14, paddingVertical: 11 },
  texts: { flex: 1 },
  // The whole row is the touch target.
  indicator: { pointerEvents: 'none' },
})

export default SwitchRow
