import type { RouteTable } from '@/navigation/types'
import AssociationPeopleScreen from '@/screens/associations/AssociationPeopleScreen'
import AssociationScreen from '@/screens/associations/AssociationScreen'
import BudgetScreen from '@/screens/associations/BudgetScreen'
import CostAllocationScreen from '@/screens/associations/CostAllocationScreen'
import FundScreen from '@/screens/associations/FundScreen'
import NewBudgetScreen from '@/screens/associations/NewBudgetScreen'
import NewCostAllocationScreen from '@/screens/associations/NewCostAllocationScreen'
import UnitSharesScreen from '@/screens/associations/UnitSharesScreen'

export type AssociationParams = {
  Association: { propertyId?: string } | undefined
  UnitShares: { propertyId: string }
  AssociationPeople: { propertyId: string }
  NewBudget: { propertyId: string }
  Budget: { id: string }
  /** `previousId` is the allocation whose units and readings the form starts from. */
  NewCostAllocation: { propertyId: string; previousId?: string }
  CostAllocation: { id: string }
  /** `id` is the property's. */
  Fund: { id: string }
}

export const associationRoutes: RouteTable<AssociationParams> = {
  Association: { component: AssociationScreen, path: 'association' },
  UnitShares: { component: UnitSharesScreen, path: 'properties/:propertyId/shares', presentation: 'form' },
  AssociationPeople: { component: AssociationPeopleScreen, path: 'properties/:propertyId/people' },
  NewBudget: { component: NewBudgetScreen, path: 'properties/:propertyId/budgets/new', presentation: 'form' },
  Budget: { component: BudgetScreen, path: 'budgets/:id', recordType: 'budget' },
  NewCostAllocation: {
    component: NewCostAllocationScreen,
    path: 'properties/:propertyId/cost-allocations/new',
    presentation: 'form',
  },
  CostAllocation: {
    component: CostAllocationScreen,
    path: 'cost-allocations/:id',
    recordType: 'cost_allocation',
  },
  Fund: { component: FundScreen, path: 'funds/:id', recordType: 'fund' },
}
