import type { ReactElement } from 'react'

import CrashGuard from '@/components/shell/CrashGuard'

/** A navigator's `screenLayout`. */
export function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return <CrashGuard>{children}</CrashGuard>
}
