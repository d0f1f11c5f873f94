import { UserFacingError } from '@/lib/errors'

import { switchServer, typeNewPasswords } from './account'
import { compress, extract } from './archives'
import { cancelJob, deleteItems, paste, restore } from './jobs'
import { addLinks, resendLink, shareLink } from './links'
import { createFolder, rename } from './naming'
import { type Action, createScene } from './scene'
import { deleteTask, pauseOrResumeTask } from './tasks'
import { cancelTransfer, download, retryTransfers, upload } from './transfers'
import type { Random } from '../random'
import type { World } from '../world/world'

export const ACTIONS: Record<string, Action> = {
  rename,
  'new folder': createFolder,
  cut: (scene) => paste(scene, 'cut'),
  copy: (scene) => paste(scene, 'copy'),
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
export function act(world: World, name: string, title: string, random: Random): void {
  const scene = createScene(world, title, random)
  world.ledger.note('User', name, `${title} on ${scene.server.name}`)
  attend(world, `${name} in ${title}`, ACTIONS[name](scene))
}

/** The password sheet stays busy until its login has ended, so there is one at a time. */
export function signInIfAsked(world: World): void {
  const label = 'signing in'
  if (!world.app.awaited.has(label)) attend(world, label, typeNewPasswords(world))
}

/** The user waits for this to end. It may fail, but only in words that were meant for them. */
function attend({ app, ledger }: World, label: string, work: Promise<unknown>): void {
  app.awaited.add(label)
  void work
    .catch((error: Error) => {
      if (error instanceof UserFacingError)
        ledger.note('App', 'error', `${label}: ${error.message}`)
      else ledger.mishaps.push(`Crash: ${label}: ${error.stack}`)
    })
    .finally(() => app.awaited.delete(label))
}
