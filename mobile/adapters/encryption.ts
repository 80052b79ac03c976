import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

/** AES-256-GCM. Keys and ciphertexts are base64; a ciphertext includes its nonce and tag. */
export interface EncryptionAdapter {
  generateKey: () => Promise<string>
  encryptBytes: (plaintext: Uint8Array, key: string) => Promise<string>
  decryptBytes: (ciphertext: string, key: string) => Promise<Uint8Array>
}

const importKey = (key: string): Promise<AESEncryptionKey> => AESEncryptionKey.import(key, 'base64')

export const encryption: EncryptionAdapter = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  encryptBytes: async (plaintext, key) =>
    (await aesEncryptAsync(plaintext, await importKey(key))).combined('base64'),
  decryptBytes: async (ciphertext, key) =>
    aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await importKey(key)),
}
