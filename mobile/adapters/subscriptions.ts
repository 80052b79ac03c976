export interface Plan {
  id: string
  name: string
  /** Null for any number of units. */
  unitLimit: number | null
  /** Formatted by the store, with its period. */
  price: string
}

export interface Entitlement {
  /** Null when everything is included without a plan. */
  plan: Plan | null
  purchasablePlans: Plan[]
}

export interface SubscriptionsAdapter {
  getEntitlement: () => Promise<Entitlement>
  purchase: (planId: string) => Promise<Entitlement>
  restore: () => Promise<Entitlement>
}

const UNLIMITED_ENTITLEMENT: Entitlement = { plan: null, purchasablePlans: [] }

export const subscriptions: SubscriptionsAdapter = {
  getEntitlement: async () => UNLIMITED_ENTITLEMENT,
  purchase: async (planId) => {
    throw new Error(`planId must be one of purchasablePlans, got ${planId}`)
  },
  restore: async () => UNLIMITED_ENTITLEMENT,
}
