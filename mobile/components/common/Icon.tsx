import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { StyleSheet } from 'react-native'

import { useAdapters } from '@/context/AdaptersContext'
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
  const isMirrored = useAdapters().device.isRightToLeft() && /-(left|right)$/.test(name)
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
