import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useAdapters } from '@/context/AdaptersContext'
import { useLanguageTag } from '@/hooks/useLanguage'
import { isRightToLeftLanguage, t } from '@/lang/i18n'

/** Offers the restart that a change of layout direction needs. It asks, so that a restart can never loop. */
const LayoutDirectionDialog = () => {
  const { device } = useAdapters()
  const languageTag = useLanguageTag()
  const [dismissedTag, setDismissedTag] = useState<string | null>(null)

  if (isRightToLeftLanguage() === device.isRightToLeft() || dismissedTag === languageTag) {
    return null
  }
  return (
    <ConfirmDialog
      title={t('common.restart.title')}
      message={t('common.restart.message')}
      confirmLabel={t('common.restart.confirm')}
      onConfirm={() => device.setRightToLeft(isRightToLeftLanguage())}
      onClose={() => setDismissedTag(languageTag)}
    />
  )
}

export default LayoutDirectionDialog
