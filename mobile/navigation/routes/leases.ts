import type { DocumentScope } from '@/components/documents/documentValues'
import type { RouteTable } from '@/navigation/types'
import DocumentDetailScreen from '@/screens/documents/DocumentDetailScreen'
import DocumentListScreen from '@/screens/documents/DocumentListScreen'
import EditDocumentScreen from '@/screens/documents/EditDocumentScreen'
import NewDocumentScreen from '@/screens/documents/NewDocumentScreen'
import ActivateLeaseScreen from '@/screens/leases/ActivateLeaseScreen'
import ClauseLibraryScreen from '@/screens/leases/ClauseLibraryScreen'
import EditLeaseScreen from '@/screens/leases/EditLeaseScreen'
import LeaseDetailScreen from '@/screens/leases/LeaseDetailScreen'
import LeasesScreen from '@/screens/leases/LeasesScreen'
import NewLeaseScreen from '@/screens/leases/NewLeaseScreen'
import SettleDepositScreen from '@/screens/leases/SettleDepositScreen'

export type LeaseParams = {
  Leases: undefined
  NewLease: { unitId?: string } | undefined
  LeaseDetail: { id: string }
  EditLease: { id: string }
  ActivateLease: { id: string }
  SettleDeposit: { id: string }
  ClauseLibrary: undefined
  Documents: DocumentScope | undefined
  NewDocument: DocumentScope | undefined
  DocumentDetail: { id: string }
  EditDocument: { id: string }
}

export const leaseRoutes: RouteTable<LeaseParams> = {
  Leases: { component: LeasesScreen, path: 'leases' },
  NewLease: { component: NewLeaseScreen, path: 'leases/new', presentation: 'form' },
  LeaseDetail: { component: LeaseDetailScreen, path: 'leases/:id', recordType: 'lease' },
  EditLease: { component: EditLeaseScreen, path: 'leases/:id/edit', presentation: 'form' },
  ActivateLease: { component: ActivateLeaseScreen, path: 'leases/:id/activate', presentation: 'form' },
  SettleDeposit: { component: SettleDepositScreen, path: 'leases/:id/settle', presentation: 'form' },
  ClauseLibrary: { component: ClauseLibraryScreen, path: 'clauses' },
  Documents: { component: DocumentListScreen, path: 'documents' },
  NewDocument: { component: NewDocumentScreen, path: 'documents/new', presentation: 'form' },
  DocumentDetail: { component: DocumentDetailScreen, path: 'documents/:id', recordType: 'document' },
  EditDocument: { component: EditDocumentScreen, path: 'documents/:id/edit', presentation: 'form' },
}
