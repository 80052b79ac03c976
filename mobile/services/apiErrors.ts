import { type AxiosResponse, isAxiosError } from 'axios'

import { t } from '@/lang/i18n'
import { StorageError } from '@/offline/StorageError'
import { type ErrorDetail, type ErrorResponse, UploadLimit } from '@/services/generated/api.schemas'
import { FileTooLargeError } from '@/services/uploadLimit'

export const getErrorStatus = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined

/** True when no response arrived, so the server may or may not have handled the request. */
export const isNetworkError = (error: unknown): boolean => isAxiosError(error) && !error.response

export const isAccessDenied = (error: unknown): boolean => [403, 404].includes(getErrorStatus(error) ?? 0)

/** True when the same request may succeed later. */
export const isTransientError = (error: unknown): boolean =>
  isNetworkError(error) || (getErrorStatus(error) ?? 0) >= 500

/** A download asks for bytes, so its error body arrives unparsed. A proxy's error page is not JSON. */
const readErrorBody = ({ data, headers }: AxiosResponse): ErrorResponse | undefined =>
  data instanceof ArrayBuffer && headers['content-type'] === 'application/json'
    ? JSON.parse(new TextDecoder().decode(data))
    : data

export const getErrorDetails = (error: unknown): ErrorDetail[] =>
  (isAxiosError(error) && error.response && readErrorBody(error.response)?.errors) || []

/** Returns a sentence for the user. */
export const getErrorMessage = (error: unknown): string => {
  if (error instanceof StorageError) {
    return t(`offline.storageErrors.${error.operation}`)
  }
  if (error instanceof FileTooLargeError) {
    return t('common.form.fileTooLarge', { limit: UploadLimit.megabytes })
  }
  if (isNetworkError(error)) {
    const isWrite = isAxiosError(error) && error.config?.headers.has('Idempotency-Key')
    return t(isWrite ? 'offline.notQueued' : 'common.states.offline')
  }
  const [firstError] = getErrorDetails(error)
  return firstError && getErrorStatus(error) !== 500 ? firstError.detail : t('common.states.error')
}
