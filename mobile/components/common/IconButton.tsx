import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import type { ColorName } from '@/theme/colors'
import { TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

export interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => unknown
  color?: ColorName
  badgeCount?: number
}

const IconButton = ({ icon, label, onPress, color, badgeCount = 0 }: IconButtonProps) => {
  const { colors } = useTheme()
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.danger }]}>
          <AppText isCentered variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 3,
    end: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
  },
})

export default IconButton
