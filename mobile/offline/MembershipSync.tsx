import { useMembership } from '@/context/MembershipContext'
import { usePrefetchProperties } from '@/hooks/api/properties'
import { usePrefetchAccounts } from '@/offline/prefetchedAccounts'
import { useLiveUpdates } from '@/offline/useLiveUpdates'

/** Keeps the cache current while a portfolio is open. It renders nothing. */
const MembershipSync = () => {
  useLiveUpdates(useMembership().id)
  usePrefetchAccounts()
  usePrefetchProperties()
  return null
}

export default MembershipSync
