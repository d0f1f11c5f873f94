import { useEffect, useState } from 'react'

/** Turns true once the component has been mounted for that long. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setElapsed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), delayMs)
    return () => clearTimeout(timer)
  }, [delayMs])
  return hasElapsed
}
