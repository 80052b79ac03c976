import { StorageError } from '@/offline/StorageError'

/** Runs storage writes one at a time, so that a later write cannot finish before an earlier one. */
export class TaskSequence {
  private lastTask: Promise<unknown> = Promise.resolve()

  /** Rejects with a StorageError when `task` fails. */
  runTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task)
    this.lastTask = Promise.allSettled([result])
    return result.catch((error: unknown) => {
      throw new StorageError('write', error)
    })
  }
}
