import { useCallback, useEffect, useState } from 'react'

import StorageErrorView from '@/components/offline/StorageErrorView'
import { useAdapters } from '@/context/AdaptersContext'
import { MembershipContext } from '@/context/MembershipContext'
import { useOfflineState } from '@/context/OfflineContext'
import { useSessionControls } from '@/context/SessionContext'
import { useMemberships } from '@/hooks/api/portfolios'
import { type DeepLink, parseDeepLink } from '@/navigation/deepLinks'
import SessionNavigator from '@/navigation/SessionNavigator'
import MembershipSync from '@/offline/MembershipSync'

/** Resolves the active membership, and holds a deep link until the user can open it. */
const RootNavigator = () => {
  const { links } = useAdapters()
  const { session, saveSession } = useSessionControls()
  const { storage, retryStorage } = useOfflineState()
  const memberships = useMemberships().data
  const [pendingLink, setPendingLink] = useState<DeepLink | null>(null)
  const clearLink = useCallback(() => setPendingLink(null), [])

  const findMembership = (membershipId?: string | null) => memberships?.find(({ id }) => id === membershipId)
  const membership =
    findMembership(pendingLink?.params?.membership) ?? findMembership(session?.membershipId) ?? null

  useEffect(() => {
    const receiveUrl = (url: string | null) =>
      setPendingLink(url ? parseDeepLink(url, links.getPrefixes()) : null)
    void links.getInitialUrl().then(receiveUrl)
    return links.addUrlListener(receiveUrl)
  }, [links])

  useEffect(() => {
    if (session && membership && membership.id !== session.membershipId) {
      saveSession({ ...session, membershipId: membership.id })
    }
  }, [session, membership, saveSession])

  // The splash screen stays until the stored cache is read, since the cache decides the first screen.
  if (session && !storage) {
    return retryStorage && <StorageErrorView onRetry={retryStorage} />
  }
  const signedInState = membership ? 'member' : 'user'
  return (
    <MembershipContext value={membership}>
      {membership && <MembershipSync />}
      <SessionNavigator
        key={`${session?.user.id}:${membership?.id}`}
        sessionState={session ? signedInState : 'guest'}
        pendingLink={session && !memberships ? null : pendingLink}
        onLinkOpened={clearLink}
      />
    </MembershipContext>
  )
}

export default RootNavigator
