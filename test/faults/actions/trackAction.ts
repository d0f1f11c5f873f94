import { UserFacingError } from '@/lib/errors'

import type { Environment } from '../environment/createEnvironment'

/** Keeps the action pending until it ends. Any error but a `UserFacingError` counts as a crash. */
export function trackAction(
  { app, log }: Environment,
  label: string,
  work: Promise<unknown>,
): void {
  app.pendingActions.add(label)
  void work
    .catch((error: Error) => {
      if (error instanceof UserFacingError)
        log.addEvent('App', 'error', `${label}: ${error.message}`)
      else log.violations.push(`Crash: ${label}: ${error.stack}`)
    })
    .finally(() => app.pendingActions.delete(label))
}
