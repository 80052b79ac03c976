import type { LocalFile } from '@/adapters/files'
import { EncryptedTable, type StorageAdapters, type TableOptions } from '@/offline/EncryptedTable'
import { listLocalFiles, replaceLocalFiles } from '@/offline/localFiles'
import { StorageError } from '@/offline/StorageError'
import { TaskSequence } from '@/offline/TaskSequence'
import { requireValue } from '@/utils/requireValue'

/** The name of each LocalFile's encrypted copy, by the LocalFile's URI. */
type FileNames = Record<string, string>

interface Row<Value> {
  value: Value
  fileNames: FileNames
}

/** Encrypted values that are never evicted, each with an encrypted copy of the LocalFiles in it. */
export class DurableStore<Value> {
  hasUnreadableRows = false

  private readonly values = new Map<string, Value>()
  private readonly fileNamesById = new Map<string, FileNames>()
  private readonly tasks = new TaskSequence()

  private constructor(
    private readonly adapters: StorageAdapters,
    private readonly table: EncryptedTable<Row<Value>>,
  ) {}

  static async open<Value>(adapters: StorageAdapters, options: TableOptions): Promise<DurableStore<Value>> {
    const table = await EncryptedTable.open<Row<Value>>(adapters, options)
    const store = new DurableStore(adapters, table)
    const { rows, unreadableIds } = await table.readRows()
    await Promise.all([...rows].map(([id, row]) => store.loadRow(id, row)))
    store.hasUnreadableRows = unreadableIds.length > 0
    if (table.hasNewKey) {
      await Promise.all(unreadableIds.map((id) => table.deleteRow(id)))
    }
    return store
  }

  getValue(id: string): Value | undefined {
    return this.values.get(id)
  }

  listValues(): Value[] {
    return [...this.values.values()]
  }

  /** Makes `value` readable at once, and resolves when it is stored. */
  saveValue(id: string, value: Value): Promise<void> {
    this.values.set(id, value)
    return this.tasks.runTask(() => this.writeRow(id))
  }

  deleteValue(id: string): Promise<void> {
    this.values.delete(id)
    return this.tasks.runTask(() => this.writeRow(id))
  }

  async deleteValues(): Promise<void> {
    await Promise.all([...this.values.keys()].map((id) => this.deleteValue(id)))
  }

  /** Decrypts the stored copy of `file`, since the system may have purged the original. */
  async restoreFile(id: string, file: LocalFile): Promise<LocalFile> {
    const { encryption, fileStorage } = this.adapters
    try {
      const name = requireValue(this.fileNamesById.get(id)?.[file.uri], `stored copy of ${file.uri}`)
      const ciphertext = await fileStorage.readStoredFile(name)
      const content = await encryption.decryptBytes(ciphertext, this.table.encryptionKey)
      return { ...file, uri: await fileStorage.writeTemporaryFile(name, content) }
    } catch (error) {
      throw new StorageError('read', error)
    }
  }

  private async loadRow(id: string, { value, fileNames }: Row<Value>): Promise<void> {
    this.fileNamesById.set(id, fileNames)
    const restoredUris = new Map<string, string>()
    for (const file of listLocalFiles(value)) {
      // An unreadable file is reported when it is uploaded. The rest of `value` is still usable.
      restoredUris.set(file.uri, (await this.restoreFile(id, file).catch(() => file)).uri)
    }
    const restoredNames = Object.entries(fileNames).map(([uri, name]) => [restoredUris.get(uri), name])
    this.fileNamesById.set(id, Object.fromEntries(restoredNames))
    this.values.set(
      id,
      replaceLocalFiles(value, (file) => ({ ...file, uri: restoredUris.get(file.uri) })),
    )
  }

  private async writeRow(id: string): Promise<void> {
    const value = this.values.get(id)
    const previousNames = this.fileNamesById.get(id) ?? {}
    this.fileNamesById.set(id, previousNames)
    const fileNames: FileNames = {}
    for (const file of listLocalFiles(value)) {
      previousNames[file.uri] ??= await this.storeFile(file)
      fileNames[file.uri] = requireValue(previousNames[file.uri], `stored copy of ${file.uri}`)
    }
    await (value === undefined ? this.table.deleteRow(id) : this.table.writeRow(id, { value, fileNames }))
    this.fileNamesById.set(id, fileNames)

    const unusedFiles = Object.entries(previousNames).filter(([uri]) => !(uri in fileNames))
    await Promise.all(unusedFiles.map(([, name]) => this.adapters.fileStorage.deleteStoredFile(name)))
  }

  private async storeFile(file: LocalFile): Promise<string> {
    const { device, encryption, fileStorage } = this.adapters
    const name = device.createUuid() + (file.name.match(/\.\w+$/)?.[0] ?? '')
    const content = await fileStorage.readBytes(file.uri)
    await fileStorage.writeStoredFile(name, await encryption.encryptBytes(content, this.table.encryptionKey))
    return name
  }
}
