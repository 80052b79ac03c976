import type { FieldValues } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import type { IconName } from '@/components/common/Icon'
import type { RequestOptions } from '@/services/httpClient'

export interface WriteSummary {
  /** Such as "Payment of €400.00". */
  title: string
  subtitle?: string
  icon: IconName
  /** The ids of the records that show this write as pending. */
  recordIds: (string | null | undefined)[]
}

export interface Upload {
  file: LocalFile
  idempotencyKey: string
  mediaId: string | null
}

export interface NewWrite extends WriteSummary {
  /** Also the idempotency key. An edit keeps it, so the server accepts at most one version. */
  id: string
  membershipId: string
  /** Its `data` holds a LocalFile wherever the server expects a media id. */
  request: Pick<RequestOptions, 'method' | 'url' | 'data'>
  /** The form that made the write, and the route that shows that form. */
  editor?: { route: { name: string; params?: object }; draftKey: string; values: FieldValues }
}

export interface QueuedWrite extends NewWrite {
  /** The send order, which must not depend on the phone's clock. */
  sequenceNumber: number
  createdAt: string
  uploads: Upload[]
  /** Why the write was refused. It is not sent again until the user retries or edits it. */
  rejectionReason: string | null
}

export const QUEUED = 'queued'

export const isRejected = (write: QueuedWrite): boolean => write.rejectionReason !== null
