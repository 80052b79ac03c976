import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useSignOut } from '@/hooks/api/auth'
import { usePendingWrites } from '@/hooks/usePendingWrites'
import { t } from '@/lang/i18n'

interface SignOutDialogProps {
  onClose: () => void
}

const SignOutDialog = ({ onClose }: SignOutDialogProps) => {
  const unsentCount = usePendingWrites().length
  return (
    <ConfirmDialog
      isDestructive={unsentCount > 0}
      title={t('auth.signOutTitle')}
      message={
        unsentCount > 0 ? t('offline.signOutWarning', { count: unsentCount }) : t('auth.signOutMessage')
      }
      confirmLabel={t('auth.signOut')}
      onConfirm={useSignOut()}
      onClose={onClose}
    />
  )
}

export default SignOutDialog
