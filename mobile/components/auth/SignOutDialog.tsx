import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useSignOut } from '@/hooks/api/auth'
import { t } from '@/lang/i18n'

interface SignOutDialogProps {
  onClose: () => void
}

const SignOutDialog = ({ onClose }: SignOutDialogProps) => (
  <ConfirmDialog
    title={t('auth.signOutTitle')}
    message={t('auth.signOutMessage')}
    confirmLabel={t('auth.signOut')}
    onConfirm={useSignOut()}
    onClose={onClose}
  />
)

export default SignOutDialog
