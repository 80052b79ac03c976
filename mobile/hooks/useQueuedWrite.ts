import { NavigationRouteContext } from '@react-navigation/native'
import { use, useRef } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import { useAdapters } from '@/context/AdaptersContext'
import { useMembership } from '@/context/MembershipContext'
import { useOfflineState, useWriteQueue } from '@/context/OfflineContext'
import type { DraftControls } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteParams } from '@/navigation/routes'
import type { RouteName } from '@/navigation/types'
import { QUEUED, type WriteSummary } from '@/offline/queuedWrite'
import { REQUEST_TIMEOUT_MS, type RequestOptions } from '@/services/httpClient'
import { showToast } from '@/utils/toast'

// How long the form waits when the previous request did not reach the server.
const UNREACHABLE_TIMEOUT_MS = 2_000

/** `Value`, in which a LocalFile may replace any media id. */
export type WithLocalFiles<Value> = Value extends object
  ? { [Key in keyof Value]: WithLocalFiles<Value[Key]> }
  : string extends Value
    ? Value | LocalFile
    : Value

type Route = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName]

export interface WriteDetails extends WriteSummary {
  /** The form being submitted. "Edit and retry" opens it again with these values. */
  form?: DraftControls & { getValues: () => FieldValues }
  /** The route that shows `form`. It defaults to the current route. */
  editRoute?: Route
}

type SubmitWrite<Result, Variables> = (
  variables: WithLocalFiles<Variables>,
  details: WriteDetails,
) => Promise<Result | typeof QUEUED>

/**
 * Returns a function that stores a write and then sends it, now or when the server can be reached.
 *
 * That function resolves to the server's result, or to 'queued' after telling the user so. It rejects when
 * the server refuses the first attempt, or when the write cannot be stored. Each LocalFile in `variables`
 * is uploaded once and replaced with its media id.
 *
 * `sendWrite` must return the result of one generated function unchanged: it is called once, as a dry run,
 * to obtain the request to store.
 */
export const useQueuedWrite = <Result, Variables>(
  sendWrite: (variables: Variables, options: RequestOptions) => Promise<Result>,
): SubmitWrite<Result, Variables> => {
  const { device } = useAdapters()
  const { connection } = useOfflineState()
  const queue = useWriteQueue()
  const membership = useMembership()
  const currentRoute = use(NavigationRouteContext)
  const lastSubmission = useRef<{ revision?: object; result: Result | typeof QUEUED }>(null)

  return async (variables, { form, editRoute, ...summary }) => {
    const revision = form?.getRevision()
    // Queuing is so fast that a second tap can arrive after it, before the form has closed.
    if (revision && lastSubmission.current?.revision === revision) {
      return lastSubmission.current.result
    }
    const editedWriteId = form?.editedWriteId
    const id = editedWriteId ?? device.createUuid()
    const { method, url, data } = (await sendWrite(variables as Variables, {
      isDryRun: true,
    })) as RequestOptions
    const route = editRoute ?? currentRoute
    const editor =
      form?.draftKey && route
        ? {
            route: { name: route.name, params: route.params },
            draftKey: form.draftKey,
            values: form.getValues(),
          }
        : undefined
    await queue.enqueueWrite({
      ...summary,
      id,
      membershipId: membership.id,
      request: { method, url, data },
      editor,
    })
    // If the app is killed from here on, a remaining draft would invite the user to submit the write again.
    form?.clearDraft()

    let result: unknown = QUEUED
    const status = connection.status.getValue()
    if (status !== 'offline') {
      const timeoutMs = status === 'online' ? REQUEST_TIMEOUT_MS : UNREACHABLE_TIMEOUT_MS
      result = await queue
        .waitForResult(id, timeoutMs, editedWriteId !== undefined)
        .catch((error: unknown) => {
          form?.saveDraft()
          throw error
        })
    } else {
      void queue.flushWrites()
    }
    device.playSuccessHaptic()
    if (result === QUEUED) {
      showToast(t('offline.queuedToast'), 'info')
    }
    lastSubmission.current = { revision, result: result as Result | typeof QUEUED }
    return lastSubmission.current.result
  }
}
