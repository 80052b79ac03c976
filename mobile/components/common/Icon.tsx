import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { I18nManager, StyleSheet } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

const Icon = ({ name, size = 22, color = 'textSecondary' }: IconProps) => {
  const { colors } = useTheme()
  const isMirrored = I18nManager.isRTL && /-(left|right)$/.test(name)
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  )
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
})

export default Icon
