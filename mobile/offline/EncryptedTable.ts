import type { Adapters } from '@/adapters'
import { StorageError } from '@/offline/StorageError'

/** A larger row is stored as a file, since Android cannot read an AsyncStorage row of 2 MB. */
export const MAX_INLINE_BYTES = 400_000
const FILE_MARKER = 'file'

export type StorageAdapters = Pick<
  Adapters,
  'device' | 'encryption' | 'fileStorage' | 'secureStore' | 'storage'
>

export interface TableOptions {
  name: string
  userId: string
  /** Stored with each row. A row of another version is reported as unreadable and left in storage. */
  formatVersion: number
}

interface TableContent<Row> {
  rows: Map<string, Row>
  unreadableIds: string[]
}

/** One user's JSON rows in AsyncStorage, encrypted with the table's own key from the secure store. */
export class EncryptedTable<Row> {
  private readonly fileKeys = new Set<string>()

  private constructor(
    private readonly adapters: StorageAdapters,
    private readonly keyPrefix: string,
    private readonly formatVersion: number,
    readonly encryptionKey: string,
    /** True when the secure store had no key, so that no existing row can ever be decrypted. */
    readonly hasNewKey: boolean,
  ) {}

  static async open<Row>(
    adapters: StorageAdapters,
    { name, userId, formatVersion }: TableOptions,
  ): Promise<EncryptedTable<Row>> {
    const keyPrefix = `${name}.${userId}.`
    const storedKey = await adapters.secureStore.getItem(`${keyPrefix}key`)
    const encryptionKey = storedKey ?? (await adapters.encryption.generateKey())
    if (!storedKey) {
      await adapters.secureStore.setItem(`${keyPrefix}key`, encryptionKey)
    }
    return new EncryptedTable(adapters, keyPrefix, formatVersion, encryptionKey, !storedKey)
  }

  async listIds(): Promise<string[]> {
    const keys = await this.adapters.storage.getAllKeys()
    return keys.filter((key) => key.startsWith(this.keyPrefix)).map((key) => key.slice(this.keyPrefix.length))
  }

  async readRows(): Promise<TableContent<Row>> {
    const content: TableContent<Row> = { rows: new Map(), unreadableIds: [] }
    const loadRow = (id: string) =>
      this.readRow(id).then(
        (row) => content.rows.set(id, row),
        () => content.unreadableIds.push(id),
      )
    await Promise.all((await this.listIds()).map(loadRow))
    return content
  }

  async writeRow(id: string, row: Row): Promise<void> {
    const { encryption, fileStorage, storage } = this.adapters
    const key = this.keyPrefix + id
    const plaintext = new TextEncoder().encode(JSON.stringify({ formatVersion: this.formatVersion, row }))
    const ciphertext = await encryption.encryptBytes(plaintext, this.encryptionKey)
    if (plaintext.length > MAX_INLINE_BYTES) {
      await fileStorage.writeStoredFile(key, ciphertext)
      this.fileKeys.add(key)
      await storage.setItem(key, FILE_MARKER)
    } else {
      await storage.setItem(key, ciphertext)
      await this.deleteFile(key)
    }
  }

  async deleteRow(id: string): Promise<void> {
    await this.adapters.storage.removeItem(this.keyPrefix + id)
    await this.deleteFile(this.keyPrefix + id)
  }

  private async deleteFile(key: string): Promise<void> {
    if (this.fileKeys.delete(key)) {
      await this.adapters.fileStorage.deleteStoredFile(key)
    }
  }

  private async readRow(id: string): Promise<Row> {
    const { encryption, fileStorage, storage } = this.adapters
    const key = this.keyPrefix + id
    let ciphertext = (await storage.getItem(key)) ?? ''
    if (ciphertext === FILE_MARKER) {
      this.fileKeys.add(key)
      ciphertext = await fileStorage.readStoredFile(key)
    }
    const plaintext = await encryption.decryptBytes(ciphertext, this.encryptionKey)
    const { formatVersion, row } = JSON.parse(new TextDecoder().decode(plaintext))
    if (formatVersion !== this.formatVersion) {
      throw new StorageError('read', `formatVersion must be ${this.formatVersion}, got ${formatVersion}`)
    }
    return row
  }
}
