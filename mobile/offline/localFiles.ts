import type { LocalFile } from '@/adapters/files'

const isLocalFile = (value: unknown): value is LocalFile =>
  typeof value === 'object' && value !== null && 'uri' in value && 'mimeType' in value

/** Returns a JSON copy of `value` in which each LocalFile is replaced with the result of `replaceFile`. */
export const replaceLocalFiles = <Value>(value: Value, replaceFile: (file: LocalFile) => unknown): Value =>
  JSON.parse(JSON.stringify({ value }), (_key, item) => (isLocalFile(item) ? replaceFile(item) : item)).value

/** Returns the LocalFiles at any depth of `value`, one per URI. */
export const listLocalFiles = (value: unknown): LocalFile[] => {
  const filesByUri = new Map<string, LocalFile>()
  replaceLocalFiles(value, (file) => filesByUri.set(file.uri, file))
  return [...filesByUri.values()]
}
