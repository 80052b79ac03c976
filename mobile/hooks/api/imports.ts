import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { useFileSender, type WithLocalFile } from '@/hooks/useFileSender'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import type { ImportStatus, UnitFileRequest } from '@/services/generated/api.schemas'
import { createUnitImport, getUnitImport, previewUnitImport } from '@/services/generated/unit-imports'
import type { RequestOptions } from '@/services/httpClient'

const PROGRESS_INTERVAL_MS = 1000

/** Reads an import, and polls it while it runs. */
export const useImportJob = <Job extends { status: ImportStatus }>(
  id: string,
  fetchJob: (id: string, options: RequestOptions) => Promise<Job>,
) =>
  useApiQuery<Job>(['importJob', id], (options) => fetchJob(id, options), {
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_INTERVAL_MS,
  })

export const useUnitImport = (id: string) => useImportJob(id, getUnitImport)

export const useUnitImportPreview = (body: WithLocalFile<UnitFileRequest> | null) =>
  usePreviewQuery('unitImport', body, useFileSender(previewUnitImport))

export const useCreateUnitImport = () => useApiMutation(useFileSender(createUnitImport))
