import { useEffect, useState } from 'react'

/** Returns the current time in milliseconds, and renders again every `intervalMs`. */
export const useCurrentTime = (intervalMs = 30_000): number => {
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])
  return nowMs
}
