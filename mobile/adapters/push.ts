export interface PushAdapter {
  /** Resolves to the token at which this phone receives push messages, or null when it cannot. */
  register: () => Promise<string | null>
}

/** Lintel ships without a push provider. */
export const push: PushAdapter = { register: async () => null }
