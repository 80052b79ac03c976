import type { FloatingButtonProps } from '@/components/common/FloatingButton'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Returns the action that drafts a reminder to those in arrears, or false without the permission. */
export const useArrearsReminderAction = (propertyId?: string): FloatingButtonProps | false => {
  const navigation = useAppNavigation()
  const canSend = usePermission('send_messages')
  return (
    canSend && {
      icon: 'bell-ring-outline',
      label: t('messages.reminders.remindAll'),
      onPress: () => navigation.navigate('NewMessage', { audience: 'arrears', property: propertyId }),
    }
  )
}
