import type { Adapters } from '@/adapters'
import { getBackoffMs } from '@/offline/backoff'
import type { DurableStore } from '@/offline/DurableStore'
import { listLocalFiles, replaceLocalFiles } from '@/offline/localFiles'
import { Observable } from '@/offline/Observable'
import { isRejected, type NewWrite, QUEUED, type QueuedWrite, type Upload } from '@/offline/queuedWrite'
import { getErrorMessage, getErrorStatus, isTransientError } from '@/services/apiErrors'
import { uploadMedia } from '@/services/generated/media'
import { buildAuthHeaders, sendRequest } from '@/services/httpClient'
import { checkUploadSize } from '@/services/uploadLimit'

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]
// A write that keeps causing status 500 must not block the writes after it.
const MAX_SERVER_ERROR_COUNT = 5

export interface QueueSession {
  token: string
  /** `isAwaited` is true when the form that submitted the write receives the result. */
  onSent: (write: QueuedWrite, isAwaited: boolean) => void
  onRejected: (write: QueuedWrite) => void
  onStorageError: (error: unknown) => void
}

interface Waiter {
  resolve: (result: unknown) => void
  reject: (error: unknown) => void
  /** True for an edit, whose write stays in the queue when it is refused again. */
  keepsRejectedWrite: boolean
}

/** One user's durable writes, sent one at a time in the order in which they were made. */
export class WriteQueue {
  readonly writes = new Observable<QueuedWrite[]>([])
  /** The ids of the writes whose form is still waiting for the first attempt. */
  readonly awaitedIds = new Observable<string[]>([])
  readonly sendingId = new Observable<string | null>(null)

  private session: QueueSession | null = null
  private isFlushing = false
  private failureCount = 0
  private serverErrorCount = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private readonly waiters = new Map<string, Waiter>()

  constructor(
    private readonly adapters: Pick<Adapters, 'device' | 'files'>,
    private readonly store: DurableStore<QueuedWrite>,
  ) {
    this.setWrites(store.listValues())
  }

  startSending(session: QueueSession): void {
    this.session = session
    void this.flushWrites()
  }

  stopSending(): void {
    this.session = null
    clearTimeout(this.retryTimer)
    this.releaseWaiters()
  }

  findWrite(id: string | undefined): QueuedWrite | undefined {
    return this.writes.getValue().find((write) => write.id === id)
  }

  /** Stores `newWrite`, replacing any write with its id. When it rejects, nothing is queued. */
  async enqueueWrite(newWrite: NewWrite): Promise<void> {
    const previousWrite = this.findWrite(newWrite.id)
    const uploads = listLocalFiles(newWrite.request).map(
      (file) =>
        previousWrite?.uploads.find((upload) => upload.file.uri === file.uri) ?? {
          file,
          idempotencyKey: this.adapters.device.createUuid(),
          mediaId: null,
        },
    )
    await Promise.all(uploads.map(({ file }) => checkUploadSize(this.adapters.files, file)))
    const write: QueuedWrite = {
      ...newWrite,
      uploads,
      sequenceNumber: (this.writes.getValue().at(-1)?.sequenceNumber ?? 0) + 1,
      createdAt: new Date().toISOString(),
      rejectionReason: null,
    }
    await this.store.saveValue(write.id, write).catch(async (error: unknown) => {
      // This also deletes the copies of files that were stored before the failure.
      await (previousWrite ? this.store.saveValue(write.id, previousWrite) : this.store.deleteValue(write.id))
      throw error
    })
    this.setWrites([...this.listOtherWrites(write.id), write])
  }

  /** Resolves to the server's result for the write `id`, or to QUEUED when it has to wait. Rejects on a 4xx. */
  waitForResult(id: string, timeoutMs: number, keepsRejectedWrite: boolean): Promise<unknown> {
    const result = new Promise((resolve, reject) =>
      this.waiters.set(id, { resolve, reject, keepsRejectedWrite }),
    )
    this.awaitedIds.setValue([...this.waiters.keys()])
    const timer = setTimeout(() => this.takeWaiter(id)?.resolve(QUEUED), timeoutMs)
    void this.flushWrites()
    return result.finally(() => clearTimeout(timer))
  }

  /** Handles the server's event that the write `id` has committed, whose HTTP response may be lost. */
  async confirmWrite(id: string): Promise<void> {
    const write = this.findWrite(id)
    // A waiting form needs the response, which the next attempt replays.
    if (write && this.session && !this.waiters.has(id)) {
      await this.completeWrite(write, undefined, this.session)
    }
  }

  async retryWrite(write: QueuedWrite): Promise<void> {
    await this.updateWrite({ ...write, rejectionReason: null })
    await this.flushWrites()
  }

  async deleteWrite(id: string): Promise<void> {
    this.setWrites(this.listOtherWrites(id))
    await this.store.deleteValue(id)
  }

  /** Sends writes until none is left or one has to be retried. It never rejects. */
  async flushWrites(): Promise<void> {
    if (this.isFlushing) {
      return
    }
    this.isFlushing = true
    clearTimeout(this.retryTimer)
    let write = this.findNextWrite()
    while (write && this.session && (await this.processWrite(write, this.session))) {
      this.failureCount = 0
      this.serverErrorCount = 0
      write = this.findNextWrite()
    }
    this.isFlushing = false
    this.sendingId.setValue(null)
    this.releaseWaiters()
    if (write && this.session) {
      this.retryTimer = setTimeout(() => void this.flushWrites(), getBackoffMs(this.failureCount++))
    }
  }

  /** Returns false when `write` has to be sent again later. */
  private async processWrite(write: QueuedWrite, session: QueueSession): Promise<boolean> {
    this.sendingId.setValue(write.id)
    try {
      const result = await this.sendWrite(write, session)
      // After sign-out the row is left for the next session, which gets the replayed response.
      if (this.session && this.findWrite(write.id)) {
        await this.completeWrite(write, result, this.session)
      }
      return true
    } catch (error) {
      if (this.session !== session || this.shouldRetry(error)) {
        return false
      }
      await this.rejectWrite(this.findWrite(write.id) ?? write, error, session)
      return true
    }
  }

  private async sendWrite(write: QueuedWrite, session: QueueSession): Promise<unknown> {
    const buildOptions = (idempotencyKey: string) => {
      if (this.session !== session || !this.findWrite(write.id)) {
        throw new Error(`write ${write.id} was discarded, or its session has ended`)
      }
      const authHeaders = buildAuthHeaders(session.token, write.membershipId)
      return { headers: { ...authHeaders, 'Idempotency-Key': idempotencyKey } }
    }
    const uploads: Upload[] = [...write.uploads]
    for (const [index, upload] of uploads.entries()) {
      if (!upload.mediaId) {
        const localFile = await this.store.restoreFile(write.id, upload.file)
        await checkUploadSize(this.adapters.files, localFile)
        const file = await this.adapters.files.createUploadPart(localFile)
        const media = await uploadMedia({ file }, buildOptions(upload.idempotencyKey))
        uploads[index] = { ...upload, mediaId: media.id }
        await this.updateWrite({ ...write, uploads: [...uploads] })
      }
    }
    const request = replaceLocalFiles(
      write.request,
      ({ uri }) => uploads.find(({ file }) => file.uri === uri)?.mediaId,
    )
    return sendRequest(request, buildOptions(write.id))
  }

  private shouldRetry(error: unknown): boolean {
    const status = getErrorStatus(error) ?? 0
    if (status === 500) {
      return ++this.serverErrorCount < MAX_SERVER_ERROR_COUNT
    }
    return isTransientError(error) || RETRYABLE_CLIENT_STATUSES.includes(status)
  }

  private async completeWrite(write: QueuedWrite, result: unknown, session: QueueSession): Promise<void> {
    await this.deleteWrite(write.id).catch(session.onStorageError)
    const waiter = this.takeWaiter(write.id)
    session.onSent(write, waiter !== undefined)
    waiter?.resolve(result)
  }

  private async rejectWrite(write: QueuedWrite, error: unknown, session: QueueSession): Promise<void> {
    const waiter = this.takeWaiter(write.id)
    if (waiter && !waiter.keepsRejectedWrite) {
      await this.deleteWrite(write.id).catch(session.onStorageError)
    } else {
      await this.updateWrite({ ...write, rejectionReason: getErrorMessage(error) })
    }
    if (waiter) {
      waiter.reject(error)
    } else if (this.findWrite(write.id)) {
      session.onRejected(write)
    }
  }

  /** If storing fails, the older row is sent after a restart, which its idempotency keys make safe. */
  private async updateWrite(write: QueuedWrite): Promise<void> {
    if (this.session && this.findWrite(write.id)) {
      this.setWrites([...this.listOtherWrites(write.id), write])
      await this.store.saveValue(write.id, write).catch(this.session.onStorageError)
    }
  }

  private takeWaiter(id: string): Waiter | undefined {
    const waiter = this.waiters.get(id)
    this.waiters.delete(id)
    this.awaitedIds.setValue([...this.waiters.keys()])
    return waiter
  }

  private releaseWaiters(): void {
    this.awaitedIds.getValue().forEach((id) => this.takeWaiter(id)?.resolve(QUEUED))
  }

  private findNextWrite(): QueuedWrite | undefined {
    return this.writes.getValue().find((write) => !isRejected(write))
  }

  private listOtherWrites(id: string): QueuedWrite[] {
    return this.writes.getValue().filter((write) => write.id !== id)
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.writes.setValue(writes.sort((first, second) => first.sequenceNumber - second.sequenceNumber))
  }
}
