import FormSheet from '@/components/forms/FormSheet'
import RadioField from '@/components/forms/RadioField'
import TextField from '@/components/forms/TextField'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import { useAddComment } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { buildOptions } from '@/utils/options'

const CommentSheet = ({ order, ...sheetProps }: ActionSheetProps) => {
  const addComment = useAddComment(order.id)
  const form = useAppForm({
    draftKey: `workOrder:${order.id}:comment`,
    defaultValues: { text: '', audience: order.comment_audiences[0] },
  })
  const audiences = buildOptions(order.comment_audiences, (audience) =>
    t(`maintenance.comments.audiences.${audience}`),
  )
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('maintenance.comments.send')}
      onSubmit={(values) => addComment.mutateAsync(values)}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('maintenance.comments.label')}
        hint={audiences.length === 1 ? audiences[0]?.label : undefined}
        maxLength={4000}
      />
      {audiences.length > 1 && (
        <RadioField
          control={form.control}
          name="audience"
          label={t('maintenance.comments.audience')}
          options={audiences}
        />
      )}
    </FormSheet>
  )
}

export default CommentSheet
