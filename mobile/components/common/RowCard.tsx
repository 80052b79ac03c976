import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'

import Card from '@/components/common/Card'
import Divider from '@/components/common/Divider'

/** A card of rows with dividers between them. It renders nothing without rows. */
const RowCard = ({ children }: PropsWithChildren) => {
  const rows = Children.toArray(children).filter(isValidElement)
  if (rows.length === 0) {
    return null
  }
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
})

export default RowCard
