import { useEffect } from 'react'

import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Skeleton from '@/components/common/Skeleton'
import StateView from '@/components/common/StateView'
import { useVerifyEmail } from '@/hooks/api/auth'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { getErrorMessage, isTransientError } from '@/services/apiErrors'

const VerifyEmailScreen = ({ navigation, route }: RouteProps<'VerifyEmail'>) => {
  const code = route.params?.code ?? ''
  const { mutate: verifyCode, isSuccess, error } = useVerifyEmail()

  useEffect(() => verifyCode({ code }), [verifyCode, code])

  return (
    <Screen title={t('auth.email')}>
      <ScrollBody>
        {isSuccess && (
          <StateView
            icon="email-check-outline"
            tone="success"
            title={t('auth.verify.doneTitle')}
            message={t('auth.verify.done')}
            actions={[{ label: t('common.done'), onPress: navigation.goBack }]}
          />
        )}
        {error && (
          <StateView
            icon="link-variant-off"
            tone="warning"
            title={t('auth.linkFailed')}
            message={getErrorMessage(error)}
            actions={[
              isTransientError(error) && { label: t('common.retry'), onPress: () => verifyCode({ code }) },
              { label: t('common.close'), onPress: navigation.goBack },
            ]}
          />
        )}
        {!isSuccess && !error && <Skeleton rowCount={1} />}
      </ScrollBody>
    </Screen>
  )
}

export default VerifyEmailScreen
