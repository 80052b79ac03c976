import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge, { type BadgeProps } from '@/components/common/Badge'
import type { ColorName } from '@/theme/colors'

interface HeadlineProps {
  label: string
  value: string
  valueColor?: ColorName
  caption?: string
  badge?: BadgeProps
}

/** The large figure at the top of a summary card. */
const Headline = ({ label, value, valueColor, caption, badge }: HeadlineProps) => (
  <View>
    <View style={styles.labelRow}>
      <AppText variant="secondary">{label}</AppText>
      {badge && <Badge {...badge} />}
    </View>
    <AppText variant="headline" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </AppText>
    {!!caption && <AppText variant="secondary">{caption}</AppText>}
  </View>
)

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
})

export default Headline
