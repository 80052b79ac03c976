import * as Linking from 'expo-linking'

export interface LinksAdapter {
  /** The URL prefixes under which the system hands links to this app. */
  getPrefixes: () => string[]
  getInitialUrl: () => Promise<string | null>
  /** Returns a function that removes the listener. */
  addUrlListener: (listener: (url: string) => void) => () => void
  openUrl: (url: string) => Promise<unknown>
  openSettings: () => Promise<void>
}

export const links: LinksAdapter = {
  getPrefixes: () => ['lintel://', Linking.createURL('/')],
  getInitialUrl: Linking.getInitialURL,
  addUrlListener: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
  openUrl: Linking.openURL,
  openSettings: Linking.openSettings,
}
