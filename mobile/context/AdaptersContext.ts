import { createContext, use } from 'react'

import type { Adapters } from '@/adapters'
import { requireValue } from '@/utils/requireValue'

export const AdaptersContext = createContext<Adapters | null>(null)

export const useAdapters = (): Adapters => requireValue(use(AdaptersContext), 'AdaptersContext')
