import { UserFacingError } from '@/lib/errors'

import { switchServer, typeNewPasswords } from './account'
import { compress, extract } from './archives'
import { type Action, createActionContext } from './context'
import { cancelJob, deleteItems, paste, restore } from './jobs'
import { addLinks, resendLink, shareLink } from './links'
import { createFolder, rename } from './naming'
import { deleteTask, pauseOrResumeTask } from './tasks'
import { cancelTransfer, download, retryTransfers, upload } from './transfers'
import type { Environment } from '../environment/createEnvironment'
import type { Random } from '../random'

export const ACTIONS: Record<string, Action> = {
  rename,
  'new folder': createFolder,
  cut: (context) => paste(context, 'cut'),
  copy: (context) => paste(context, 'copy'),
  delete: deleteItems,
  restore,
  compress,
  extract,
  'cancel a job': cancelJob,
  upload,
  download,
  'cancel a transfer': cancelTransfer,
  'retry transfers': retryTransfers,
  'add links': addLinks,
  'share a link': shareLink,
  'resend a link': resendLink,
  'pause or resume a task': pauseOrResumeTask,
  'delete a task': deleteTask,
  'switch server': switchServer,
}

/** Starts the action and does not wait for it, so that it overlaps with the next ones. */
export function startAction(env: Environment, name: string, title: string, random: Random): void {
  const context = createActionContext(env, title, random)
  env.log.addEvent('User', name, `${title} on ${context.server.name}`)
  trackAction(env, `${name} in ${title}`, ACTIONS[name](context))
}

/** The password sheet stays busy until its login has ended, so there is one at a time. */
export function signInIfAsked(env: Environment): void {
  const label = 'signing in'
  if (!env.app.pendingActions.has(label)) trackAction(env, label, typeNewPasswords(env))
}

/** Keeps the action pending until it ends. Any error but a `UserFacingError` counts as a crash. */
function trackAction({ app, log }: Environment, label: string, work: Promise<unknown>): void {
  app.pendingActions.add(label)
  void work
    .catch((error: Error) => {
      if (error instanceof UserFacingError)
        log.addEvent('App', 'error', `${label}: ${error.message}`)
      else log.violations.push(`Crash: ${label}: ${error.stack}`)
    })
    .finally(() => app.pendingActions.delete(label))
}
