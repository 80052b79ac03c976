import { useState } from 'react'

import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useDeleteTemplate } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { MessageTemplate } from '@/services/generated/api.schemas'

interface DeleteTemplateButtonProps {
  template: MessageTemplate
  onDeleted: () => void
}

/** Deletes a portfolio's own template, or restores the default text of a built-in one. */
const DeleteTemplateButton = ({ template: { id, is_built_in }, onDeleted }: DeleteTemplateButtonProps) => {
  const deleteTemplate = useDeleteTemplate(id)
  const [isConfirming, setIsConfirming] = useState(false)
  const title = t(is_built_in ? 'messages.templates.reset' : 'messages.templates.delete')
  return (
    <>
      <AppBarButton
        icon={is_built_in ? 'restore' : 'trash-can-outline'}
        label={title}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={title}
          message={t(is_built_in ? 'messages.templates.resetMessage' : 'messages.templates.deleteMessage')}
          confirmLabel={t(is_built_in ? 'messages.templates.confirmReset' : 'common.delete')}
          onConfirm={() => deleteTemplate.mutateAsync().then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export default DeleteTemplateButton
