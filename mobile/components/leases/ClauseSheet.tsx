import FormSheet from '@/components/forms/FormSheet'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { ClauseText } from '@/services/generated/api.schemas'

interface ClauseSheetProps {
  draftKey: string
  clause?: ClauseText
  /** Offers to keep the clause in the library too. */
  onKeep?: (clause: ClauseText) => unknown
  onSubmit: (clause: ClauseText) => unknown
  onClose: () => void
}

const ClauseSheet = ({ draftKey, clause, onKeep, onSubmit, onClose }: ClauseSheetProps) => {
  const form = useAppForm({
    draftKey,
    defaultValues: { title: clause?.title ?? '', body: clause?.body ?? '', isKept: false },
  })
  const { control } = form
  return (
    <FormSheet
      title={t(clause ? 'leases.clauses.edit' : 'leases.clauses.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async ({ isKept, ...text }) => {
        if (isKept) {
          await onKeep?.(text)
        }
        await onSubmit(text)
      }}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('leases.clauses.heading')} maxLength={120} />
      <TextField multiline control={control} name="body" label={t('leases.clauses.body')} maxLength={5000} />
      {onKeep && <SwitchField control={control} name="isKept" label={t('leases.clauses.keep')} />}
    </FormSheet>
  )
}

export default ClauseSheet
