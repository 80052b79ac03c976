import type { ButtonProps } from '@/components/common/Button'
import StateView from '@/components/common/StateView'
import { t } from '@/lang/i18n'
import { getErrorMessage, isAccessDenied, isNetworkError } from '@/services/apiErrors'

interface ErrorStateProps {
  error: unknown
  onRetry: () => unknown
  secondaryAction?: ButtonProps | false
}

const ErrorState = ({ error, onRetry, secondaryAction = false }: ErrorStateProps) => {
  if (isAccessDenied(error)) {
    return (
      <StateView
        icon="lock-outline"
        tone="neutral"
        title={t('common.states.deniedTitle')}
        message={t('common.states.denied')}
      />
    )
  }
  const isOffline = isNetworkError(error)
  return (
    <StateView
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.states.offlineTitle' : 'common.states.errorTitle')}
      message={getErrorMessage(error)}
      actions={[{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }, secondaryAction]}
    />
  )
}

export default ErrorState
