import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import Notice from '@/components/common/Notice'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import { useTheme } from '@/theme/ThemeContext'

interface ConfirmDialogProps {
  title: string
  /** Says what will happen. */
  message: string
  confirmLabel: string
  isDestructive?: boolean
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown
  onClose: () => void
}

/** A dialog that is open while mounted. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) => {
  const { colors } = useTheme()
  const [isPending, setIsPending] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  const confirmAction = async () => {
    setIsPending(true)
    try {
      await onConfirm()
      onClose()
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
      setIsPending(false)
    }
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Columns minColumnWidth={120}>
            <Button isCompact variant="outlined" label={t('common.cancel')} onPress={onClose} />
            <Button
              isCompact
              label={confirmLabel}
              isDestructive={isDestructive}
              isLoading={isPending}
              onPress={confirmAction}
            />
          </Columns>
        </ScrollView>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 420, maxHeight: '90%', alignSelf: 'center', borderRadius: 20 },
  content: { gap: 16, paddingHorizontal: 20, paddingBottom: 20 },
})

export default ConfirmDialog
