import { NavigationRouteContext } from '@react-navigation/native'
import { use, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form'

import { MembershipContext } from '@/context/MembershipContext'
import { useOfflineState } from '@/context/OfflineContext'
import { showErrorToast } from '@/utils/toast'

const UNEDITED_REVISION = {}

export interface DraftControls {
  draftKey: string | null
  /** The id of the refused write that the form was opened to edit. */
  editedWriteId: string | undefined
  hasRestoredDraft: boolean
  /** Returns an object whose identity changes with each edit of the form. */
  getRevision: () => object
  saveDraft: () => void
  /** Removes the draft after a successful submit. */
  clearDraft: () => void
  /** Removes the draft and returns to the default values. */
  discardDraft: () => void
}

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values>, DraftControls {}

interface AppFormOptions<Values> {
  /** Identifies the form and its record, such as `unit:<id>`. Null for a form that holds a secret. */
  draftKey: string | null
  /** Values must survive JSON serialization. */
  defaultValues: Values
}

/** The parameter that "Edit and retry" adds to the route of a refused write's form. */
export interface EditedWriteParams {
  editedWriteId?: string
}

/** A react-hook-form whose edits and LocalFiles survive leaving the screen and restarting the app. */
export const useAppForm = <Values extends FieldValues>({
  draftKey,
  defaultValues,
}: AppFormOptions<Values>): AppForm<Values> => {
  const { storage } = useOfflineState()
  const routeParams: EditedWriteParams | undefined = use(NavigationRouteContext)?.params
  const [editedWrite] = useState(() => {
    const write = storage?.queue.findWrite(routeParams?.editedWriteId)
    return write?.rejectionReason && write.editor?.draftKey === draftKey ? write : undefined
  })
  const initialValues = { ...defaultValues, ...editedWrite?.editor?.values }

  const drafts = draftKey === null ? undefined : storage?.drafts
  const draftId = [use(MembershipContext)?.id, editedWrite?.id ?? draftKey].join(':')
  const [restoredDraft, setRestoredDraft] = useState(() => drafts?.getValue(draftId))
  const form = useForm<Values>({
    defaultValues: { ...initialValues, ...restoredDraft } as DefaultValues<Values>,
  })
  const { getValues, subscribe } = form
  const { isSubmitting, isSubmitted } = form.formState
  const revision = useRef(UNEDITED_REVISION)
  const valuesJson = useRef('')
  const initialJson = JSON.stringify(initialValues)

  const saveDraft = useCallback(
    () => void drafts?.saveValue(draftId, getValues()).catch(showErrorToast),
    [drafts, draftId, getValues],
  )
  useEffect(() => {
    valuesJson.current = JSON.stringify(getValues())
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The callback also runs when fields mount, which is not an edit.
        const json = JSON.stringify(values)
        if (json !== valuesJson.current) {
          valuesJson.current = json
          revision.current = {}
          saveDraft()
        }
      },
    })
  }, [subscribe, getValues, saveDraft])

  // The defaults often come from an outdated cache entry, so an untouched form follows their refetch.
  // It stops at the first submit, since a retry must send the same values to keep its idempotency key.
  const applyInitialValues = useEffectEvent(() => {
    const isUntouched =
      revision.current === UNEDITED_REVISION && !restoredDraft && !isSubmitting && !isSubmitted
    if (isUntouched && initialJson !== valuesJson.current) {
      valuesJson.current = initialJson
      form.reset(initialValues)
    }
  })
  useEffect(() => applyInitialValues(), [initialJson])

  const clearDraft = () => {
    drafts?.deleteValue(draftId).catch(showErrorToast)
    setRestoredDraft(undefined)
  }
  const discardDraft = () => {
    form.reset(initialValues)
    clearDraft()
  }
  return {
    ...form,
    draftKey,
    editedWriteId: editedWrite?.id,
    hasRestoredDraft: restoredDraft !== undefined,
    getRevision: () => revision.current,
    saveDraft,
    clearDraft,
    discardDraft,
  }
}
