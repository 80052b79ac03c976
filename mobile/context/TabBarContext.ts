import { createContext } from 'react'

/** True in a screen that has the tab bar below it, which already covers the bottom safe area. */
export const TabBarContext = createContext(false)
