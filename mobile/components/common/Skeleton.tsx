import { useEffect, useState } from 'react'
import { ActivityIndicator, type DimensionValue, StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import RowCard from '@/components/common/RowCard'
import { t } from '@/lang/i18n'
import { useTheme } from '@/theme/ThemeContext'

const SLOW_CALL_MS = 2000

interface SkeletonProps {
  hasSummary?: boolean
  rowCount?: number
}

const Block = ({ width, height }: { width: DimensionValue; height: number }) => {
  const { colors } = useTheme()
  return (
    <View
      style={{ width, height, borderRadius: Math.min(height / 2, 10), backgroundColor: colors.neutralFill }}
    />
  )
}

const Skeleton = ({ hasSummary, rowCount = 5 }: SkeletonProps) => {
  const { colors } = useTheme()
  const [isSlow, setIsSlow] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CALL_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.container}>
      {hasSummary && (
        <Card>
          <Block width="35%" height={12} />
          <Block width="55%" height={30} />
          <Block width="100%" height={10} />
        </Card>
      )}
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Block width={40} height={40} />
            <View style={styles.lines}>
              <Block width="75%" height={12} />
              <Block width="45%" height={12} />
            </View>
            <Block width={60} height={12} />
          </View>
        ))}
      </RowCard>
      {isSlow && (
        <View style={styles.slowNotice}>
          <ActivityIndicator color={colors.primary} />
          <AppText isCentered variant="secondary">
            {t('common.stillLoading')}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  lines: { flex: 1, gap: 8 },
  slowNotice: { alignItems: 'center', gap: 8, padding: 8 },
})

export default Skeleton
