import type { Adapters } from '@/adapters'
import { StorageError } from '@/offline/StorageError'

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
    const { encryption, storage } = this.adapters
    const plaintext = new TextEncoder().encode(JSON.stringify({ formatVersion: this.formatVersion, row }))
    await storage.setItem(this.keyPrefix + id, await encryption.encryptBytes(plaintext, this.encryptionKey))
  }

  deleteRow(id: string): Promise<void> {
    return this.adapters.storage.removeItem(this.keyPrefix + id)
  }

  private async readRow(id: string): Promise<Row> {
    const { encryption, storage } = this.adapters
    const ciphertext = (await storage.getItem(this.keyPrefix + id)) ?? ''
    const plaintext = await encryption.decryptBytes(ciphertext, this.encryptionKey)
    const { formatVersion, row } = JSON.parse(new TextDecoder().decode(plaintext))
    if (formatVersion !== this.formatVersion) {
      throw new StorageError('read', `formatVersion must be ${this.formatVersion}, got ${formatVersion}`)
    }
    return row
  }
}
