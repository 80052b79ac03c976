import { Buffer } from 'node:buffer'
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

const NONCE_LENGTH = 12
const TAG_LENGTH = 16

/** The phone's cipher and ciphertext layout, on Node's crypto module. */
export const nodeEncryption = {
  generateKey: async () => randomBytes(32).toString('base64'),
  encryptBytes: async (plaintext, key) => {
    const nonce = randomBytes(NONCE_LENGTH)
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce)
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]
    return Buffer.concat(parts).toString('base64')
  },
  decryptBytes: async (ciphertext, key) => {
    const bytes = Buffer.from(ciphertext, 'base64')
    const nonce = bytes.subarray(0, NONCE_LENGTH)
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce)
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH))
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()])
  },
}
