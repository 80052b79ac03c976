import { useRef } from 'react'

import type { LocalFile } from '@/adapters/files'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { useFileSender } from '@/hooks/useFileSender'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useShareDownload } from '@/hooks/useSharing'
import type {
  CreateDocumentRequest,
  DocumentDetail,
  ListDocumentsParams,
  PatchedDocumentFieldsRequest,
} from '@/services/generated/api.schemas'
import {
  createDocument,
  downloadDocument,
  getDocument,
  updateDocument,
  deleteDocument,
  listDocuments,
} from '@/services/generated/documents'
import { uploadMedia } from '@/services/generated/media'
import { createShareLink, revokeShareLink, listShareLinks } from '@/services/generated/share-links'
import { fetchAllPages } from '@/services/pages'

export const useDocuments = (params: ListDocumentsParams) =>
  usePagedQuery(['documents', params], (cursor, options) => listDocuments({ ...params, cursor }, options))

export const useDocument = (id: string) =>
  useApiQuery(['document', id], (options) => getDocument(id, options))

/** Returns a function that uploads and attaches a file. A retry reuses the upload, so it adds one document. */
export const useCreateDocument = () => {
  const uploadFile = useApiMutation(useFileSender(uploadMedia))
  const attachUpload = useApiMutation(createDocument)
  const lastUpload = useRef<{ uri: string; id: string } | null>(null)
  return async (file: LocalFile, fields: Omit<CreateDocumentRequest, 'media'>) => {
    if (lastUpload.current?.uri !== file.uri) {
      lastUpload.current = { uri: file.uri, id: (await uploadFile.mutateAsync({ file })).id }
    }
    return attachUpload.mutateAsync({ ...fields, media: lastUpload.current.id })
  }
}

export const useUpdateDocument = () =>
  useApiMutation(({ id, ...body }: PatchedDocumentFieldsRequest & { id: string }, options) =>
    updateDocument(id, body, options),
  )

export const useDeleteDocument = () => useApiMutation(deleteDocument)

export const useShareDocument = ({ id, file_name, content_type }: DocumentDetail) => {
  const { mutate, isPending } = useShareDownload()
  const shareDocument = () =>
    mutate({
      fetchFile: (options) => downloadDocument(id, options),
      fileName: file_name,
      mimeType: content_type,
    })
  return { shareDocument, isSharing: isPending }
}

export const useShareLinks = (document: string) =>
  useApiQuery(['shareLinks', document], (options) =>
    fetchAllPages((cursor) => listShareLinks({ document, cursor }, options)),
  )

export const useCreateShareLink = () => useApiMutation(createShareLink)

export const useRevokeShareLink = () => useApiMutation(revokeShareLink)
