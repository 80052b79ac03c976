import { createContext } from 'react'

/** False inside a screen that another screen or tab covers. Its queries pause until it is shown again. */
export const ScreenFocusContext = createContext(true)
