import { createContext } from 'react'

/** True while the lock screen covers the app. A native modal must hide itself, since it would lie above it. */
export const AppLockContext = createContext(false)
