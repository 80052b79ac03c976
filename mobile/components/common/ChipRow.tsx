import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { SCREEN_PADDING } from '@/theme/layout'

interface ChipRowProps extends PropsWithChildren {
  /** Wraps instead of scrolling, so that a form shows every choice. */
  isWrapping?: boolean
}

/** A line of chips that scrolls to the edges of the screen. */
const ChipRow = ({ isWrapping, children }: ChipRowProps) =>
  isWrapping ? (
    <View style={styles.wrappingChips}>{children}</View>
  ) : (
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
  wrappingChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
})

export default ChipRow
