import { createContext } from 'react'

import type { DeepLink } from '@/navigation/deepLinks'

/** The deep link that opens once the user has signed in. */
export const PendingLinkContext = createContext<DeepLink | null>(null)
