import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import StateView from '@/components/common/StateView'
import { useAdapters } from '@/context/AdaptersContext'
import { t } from '@/lang/i18n'
import { SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

interface StorageErrorViewProps {
  onRetry: () => void
}

const StorageErrorView = ({ onRetry }: StorageErrorViewProps) => {
  const { device } = useAdapters()
  const { colors } = useTheme()
  useEffect(() => device.hideSplashScreen(), [device])
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StateView
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.states.errorTitle')}
        message={t('offline.storageErrors.read')}
        actions={[{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SCREEN_PADDING },
})

export default StorageErrorView
