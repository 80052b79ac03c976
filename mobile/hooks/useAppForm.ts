import { useEffect, useState } from 'react'
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form'

import { useRequestContext } from '@/hooks/useRequestContext'

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values> {
  hasRestoredDraft: boolean
  /** Removes the draft after a successful submit. */
  clearDraft: () => void
  /** Removes the draft and returns to the default values. */
  discardDraft: () => void
}

interface AppFormOptions<Values> {
  /** Identifies the form and its record, such as `unit:<id>`. Null for a form that holds a secret. */
  draftKey: string | null
  /** Values must survive JSON serialization. */
  defaultValues: Values
}

const drafts = new Map<string, FieldValues>()

/** A react-hook-form whose edits survive leaving the screen. */
export const useAppForm = <Values extends FieldValues>({
  draftKey,
  defaultValues,
}: AppFormOptions<Values>): AppForm<Values> => {
  const storageKey = [...useRequestContext().keyPrefix, draftKey].join(':')
  const [restoredDraft, setRestoredDraft] = useState(() => drafts.get(storageKey))
  const form = useForm<Values>({
    defaultValues: { ...defaultValues, ...restoredDraft } as DefaultValues<Values>,
  })
  const { subscribe } = form

  useEffect(() => {
    if (draftKey !== null) {
      return subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.set(storageKey, values),
      })
    }
  }, [subscribe, draftKey, storageKey])

  const clearDraft = () => {
    drafts.delete(storageKey)
    setRestoredDraft(undefined)
  }
  const discardDraft = () => {
    form.reset(defaultValues)
    clearDraft()
  }
  return { ...form, hasRestoredDraft: restoredDraft !== undefined, clearDraft, discardDraft }
}
