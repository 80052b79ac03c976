/** The phone's storage refused a read or a write. */
export class StorageError extends Error {
  constructor(
    readonly operation: 'read' | 'write',
    cause: unknown,
  ) {
    super(`storage ${operation} failed: ${String(cause)}`, { cause })
  }
}
