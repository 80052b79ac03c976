export const getServerUrl = (): string => {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set at build time; see .env.example')
  }
  return serverUrl.replace(/\/$/, '')
}
