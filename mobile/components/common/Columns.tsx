import { Children, type PropsWithChildren } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

interface ColumnsProps extends PropsWithChildren {
  minColumnWidth?: number
}

/** Equal columns, for fields or buttons side by side. They stack on a narrow screen or with large text. */
const Columns = ({ children, minColumnWidth = 145 }: ColumnsProps) => {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  column: { flexGrow: 1, flexShrink: 1 },
})

export default Columns
