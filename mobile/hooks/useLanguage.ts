import { useQueryClient } from '@tanstack/react-query'
import { useLayoutEffect, useSyncExternalStore } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { useSessionControls } from '@/context/SessionContext'
import { addLocaleListener, getLanguageTag, setLocale } from '@/lang/i18n'

/** Renders the component again when the language changes. */
export const useLanguageTag = (): string => useSyncExternalStore(addLocaleListener, getLanguageTag)

/** Keeps the app in the signed-in user's language. */
export const useUserLanguage = (): void => {
  const { device } = useAdapters()
  const queryClient = useQueryClient()
  const languageCode = useSessionControls().session?.user.language

  // A layout effect runs before the screens' first requests, which name the language.
  useLayoutEffect(() => {
    const previousTag = getLanguageTag()
    if (languageCode) {
      setLocale({ ...device.getLocale(), languageCode })
    }
    if (getLanguageTag() !== previousTag) {
      void queryClient.invalidateQueries()
    }
  }, [languageCode, device, queryClient])
}
