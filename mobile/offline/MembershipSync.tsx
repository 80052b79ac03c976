import { useMembership } from '@/context/MembershipContext'
import { usePrefetchAccounts } from '@/offline/prefetchedAccounts'
import { useLiveUpdates } from '@/offline/useLiveUpdates'

/** Keeps the cache current while a portfolio is open. It renders nothing. */
const MembershipSync = () => {
  useLiveUpdates(useMembership().id)
  usePrefetchAccounts()
  return null
}

export default MembershipSync
