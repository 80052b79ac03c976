import type { Entitlement, Plan, SubscriptionsAdapter } from '@/adapters/subscriptions'

const PLANS: Plan[] = [
  { id: 'starter', name: 'Starter', unitLimit: 50, price: '€9 / month' },
  { id: 'professional', name: 'Professional', unitLimit: 500, price: '€49 / month' },
  { id: 'enterprise', name: 'Enterprise', unitLimit: null, price: '€149 / month' },
]

export const createFakeSubscriptions = (): SubscriptionsAdapter => {
  let activePlanId = 'starter'
  const getEntitlement = async (): Promise<Entitlement> => ({
    plan: PLANS.find(({ id }) => id === activePlanId) ?? null,
    purchasablePlans: PLANS.filter(({ id }) => id !== activePlanId),
  })
  return {
    getEntitlement,
    purchase: (planId) => {
      activePlanId = planId
      return getEntitlement()
    },
    restore: getEntitlement,
  }
}
