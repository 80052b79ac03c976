import { StyleSheet, View } from 'react-native'

import Button, { type ButtonProps } from '@/components/common/Button'
import { CONTROL_RADIUS, SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

export type FloatingButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>

const FloatingButton = ({ icon = 'plus', ...props }: FloatingButtonProps) => {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surface, boxShadow: `0 4px 14px ${colors.shadow}` },
      ]}
    >
      <Button icon={icon} {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    end: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    maxWidth: '85%',
    borderRadius: CONTROL_RADIUS,
  },
})

export default FloatingButton
