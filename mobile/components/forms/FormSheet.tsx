import type { PropsWithChildren } from 'react'
import type { FieldValues } from 'react-hook-form'

import AppText from '@/components/common/AppText'
import Sheet from '@/components/common/Sheet'
import SubmitButton, { type SubmitProps } from '@/components/forms/SubmitButton'

interface FormSheetProps<Values extends FieldValues> extends PropsWithChildren, SubmitProps<Values> {
  title: string
  /** Says what submitting will do. */
  message?: string
  onClose: () => void
}

/** A form of a few fields, in a sheet that closes after a successful submit. */
const FormSheet = <Values extends FieldValues>({
  title,
  message,
  onClose,
  onSubmit,
  children,
  ...submitProps
}: FormSheetProps<Values>) => {
  const submitAndClose = async (values: Values) => {
    await onSubmit(values)
    onClose()
  }
  return (
    <Sheet
      layout="form"
      title={title}
      onClose={onClose}
      footer={<SubmitButton {...submitProps} onSubmit={submitAndClose} />}
    >
      {!!message && <AppText color="textSecondary">{message}</AppText>}
      {children}
    </Sheet>
  )
}

export default FormSheet
