import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useCopyText } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { ColorName } from '@/theme/colors'

interface DetailRowProps {
  label: string
  value: string
  valueColor?: ColorName
  isTotal?: boolean
  isCopyable?: boolean
}

/** A label and its value, inside a RowCard. */
const DetailRow = ({ label, value, valueColor, isTotal, isCopyable }: DetailRowProps) => {
  const copyText = useCopyText()
  const content = (
    <>
      <AppText
        variant={isTotal ? 'strong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant={isTotal ? 'section' : 'strong'} color={valueColor} style={styles.text}>
          {value}
        </AppText>
        {isCopyable && <Icon name="content-copy" size={18} color="primary" />}
      </View>
    </>
  )
  return isCopyable ? (
    <Touchable
      aria-label={`${t('common.copy', { label })}, ${value}`}
      onPress={() => copyText(value)}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  value: { flexShrink: 1, marginStart: 'auto', flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
})

export default DetailRow
