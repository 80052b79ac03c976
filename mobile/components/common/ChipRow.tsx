import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SCREEN_PADDING } from '@/theme/layout'

/** A line of chips that scrolls to the edges of the screen. */
const ChipRow = ({ children }: PropsWithChildren) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -4 },
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING },
})

export default ChipRow
