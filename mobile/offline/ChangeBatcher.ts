import type { Query, QueryClient } from '@tanstack/react-query'

import type { RecordType } from '@/services/generated/api.schemas'
import { invalidateMembershipQueries } from '@/services/queryClient'

const BATCH_DELAY_MS = 200
const MIN_BATCH_INTERVAL_MS = 1_500

/** Devices report every few seconds, so their events refetch only the queries whose name starts with `device`. */
const isDeviceQuery = ({ queryKey }: Query): boolean => String(queryKey[2]).startsWith('device')

/** Turns a burst of change events into one refetch. A refetch never starts before the previous one has ended. */
export class ChangeBatcher {
  private readonly recordTypes = new Set<RecordType>()
  private timer: ReturnType<typeof setTimeout> | undefined
  private isCancelled = false

  constructor(
    private readonly queryClient: QueryClient,
    private readonly membershipId: string,
  ) {}

  addChange(recordType: RecordType): void {
    this.recordTypes.add(recordType)
    this.timer ??= setTimeout(() => void this.refetchQueries(), BATCH_DELAY_MS)
  }

  cancel(): void {
    this.isCancelled = true
    clearTimeout(this.timer)
  }

  private async refetchQueries(): Promise<void> {
    if (this.recordTypes.size === 0) {
      this.timer = undefined
      return
    }
    // Any other change can alter balances, totals and alerts on most screens.
    const hasOnlyDeviceChanges = [...this.recordTypes].every((recordType) => recordType === 'device')
    this.recordTypes.clear()
    await (hasOnlyDeviceChanges
      ? this.queryClient.invalidateQueries({ predicate: isDeviceQuery })
      : invalidateMembershipQueries(this.queryClient, this.membershipId))
    if (!this.isCancelled) {
      this.timer = setTimeout(() => void this.refetchQueries(), MIN_BATCH_INTERVAL_MS)
    }
  }
}
