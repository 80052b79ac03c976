import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { PRESSED_OPACITY } from '@/theme/layout'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress: () => unknown
}

/** The base of every control: a button by default, which dims while pressed or disabled. */
const Touchable = ({ style, onPress, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
  />
)

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.5 },
})

export default Touchable
