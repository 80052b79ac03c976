import { StyleSheet, View } from 'react-native'

import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import { t } from '@/lang/i18n'
import type { ClauseText } from '@/services/generated/api.schemas'

interface ClauseRowProps {
  clause: ClauseText
  onEdit: () => void
  onRemove: () => void
}

/** The remove button is the row's sibling, since a screen reader cannot reach a button inside another. */
const ClauseRow = ({ clause: { title, body }, onEdit, onRemove }: ClauseRowProps) => (
  <View style={styles.row}>
    <View style={styles.text}>
      <ListRow title={title} subtitle={body} trailing={null} onPress={onEdit} />
    </View>
    <IconButton icon="close" label={t('leases.clauses.remove', { title })} onPress={onRemove} />
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  text: { flex: 1 },
})

export default ClauseRow
