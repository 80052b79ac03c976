import { StackActions } from '@react-navigation/native'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import QueuedWriteRow from '@/components/offline/QueuedWriteRow'
import { MembershipContext } from '@/context/MembershipContext'
import { useWriteQueue } from '@/context/OfflineContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { QueuedWrite } from '@/offline/queuedWrite'

interface RejectedWriteCardProps {
  write: QueuedWrite
  onDiscard: () => void
}

const RejectedWriteCard = ({ write, onDiscard }: RejectedWriteCardProps) => {
  const navigation = useAppNavigation()
  const queue = useWriteQueue()
  const isInActivePortfolio = use(MembershipContext)?.id === write.membershipId
  const route = write.editor?.route

  return (
    <RowCard>
      <QueuedWriteRow write={write} />
      <View style={styles.actions}>
        <Notice
          tone="danger"
          message={write.rejectionReason ?? ''}
          action={{ label: t('common.retry'), onPress: () => queue.retryWrite(write) }}
        />
        {route && !isInActivePortfolio && <AppText variant="secondary">{t('offline.switchToEdit')}</AppText>}
        <Columns minColumnWidth={120}>
          <Button isCompact variant="outlined" label={t('offline.discard')} onPress={onDiscard} />
          {route && isInActivePortfolio && (
            <Button
              isCompact
              label={t('offline.editAndRetry')}
              onPress={() =>
                navigation.dispatch(
                  StackActions.push(route.name, { ...route.params, editedWriteId: write.id }),
                )
              }
            />
          )}
        </Columns>
      </View>
    </RowCard>
  )
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
})

export default RejectedWriteCard
