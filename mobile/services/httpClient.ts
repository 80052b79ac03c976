import axios, { type AxiosRequestConfig } from 'axios'

import { getLanguageTag } from '@/lang/i18n'

export const REQUEST_TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 120_000

/** The last argument of every generated function. It carries the caller's credentials. */
export type RequestOptions = Omit<AxiosRequestConfig, 'headers'> & {
  headers?: Record<string, string>
  /** Makes the call resolve to its request, without sending it. */
  isDryRun?: boolean
}

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Django reads a list as repeated parameters without brackets.
  paramsSerializer: { indexes: null },
})

export const setServerUrl = (serverUrl: string): void => {
  httpClient.defaults.baseURL = serverUrl
}

export const buildAuthHeaders = (token: string, membershipId?: string): Record<string, string> => ({
  Authorization: `Token ${token}`,
  ...(membershipId && { 'X-Membership-Id': membershipId }),
})

export const sendRequest = async <Result>(
  config: RequestOptions,
  options?: RequestOptions,
): Promise<Result> => {
  if (options?.isDryRun) {
    return config as Result
  }
  const response = await httpClient.request<Result>({
    ...(config.data instanceof FormData && { timeout: UPLOAD_TIMEOUT_MS }),
    ...config,
    ...options,
    headers: { 'Accept-Language': getLanguageTag(), ...config.headers, ...options?.headers },
  })
  return response.data
}
