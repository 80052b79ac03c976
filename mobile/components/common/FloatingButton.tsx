import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Button, { type ButtonProps } from '@/components/common/Button'
import { CONTENT_COLUMN, CONTROL_RADIUS, SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

export type FloatingButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>

const FloatingButton = ({ icon = 'plus', ...props }: FloatingButtonProps) => {
  const { colors } = useTheme()
  const { width } = useWindowDimensions()
  const columnMargin = Math.max(width - CONTENT_COLUMN.maxWidth, 0) / 2
  return (
    <View
      style={[
        styles.container,
        {
          end: columnMargin + SCREEN_PADDING,
          backgroundColor: colors.surface,
          boxShadow: `0 4px 14px ${colors.shadow}`,
        },
      ]}
    >
      <Button isFloating icon={icon} {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: SCREEN_PADDING,
    maxWidth: '85%',
    borderRadius: CONTROL_RADIUS,
  },
})

export default FloatingButton
