import type { ViewStyle } from 'react-native'

export const SCREEN_PADDING = 16
export const CARD_RADIUS = 14
export const CONTROL_RADIUS = 10
export const TOUCH_TARGET = 44
export const PRESSED_OPACITY = 0.65
/** Space below scrolling content, so that a floating button never covers its last row. */
export const FLOATING_BUTTON_CLEARANCE = 88

/** Full width on a phone, and a centred column on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const satisfies ViewStyle
