import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import type { Tone } from '@/theme/colors'
import { CONTROL_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

interface TileProps {
  icon?: IconName
  /** A short text, such as a unit label, shown when there is no icon. */
  label?: string
  tone?: Tone
}

/** The square at the start of a row. */
const Tile = ({ icon, label, tone = icon ? 'info' : 'neutral' }: TileProps) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon ? (
        <Icon name={icon} color={tone} />
      ) : (
        <AppText
          variant="badge"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    maxWidth: 68,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: CONTROL_RADIUS,
  },
  label: { fontSize: 13 },
})

export default Tile
