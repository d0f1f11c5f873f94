import { switchServer, typeCodes, typeNewPasswords } from './account'
import { compress, extract, extractSeveral } from './archives'
import { moveBetweenServers } from './betweenServers'
import { type Action, createActionContext } from './context'
import { downloadFolder } from './folderDownload'
import { moveOntoFullDisk } from './fullDisk'
import { cancelJob, deleteItems, paste, restore } from './jobs'
import { addLinks, resendLink, shareLink } from './links'
import { createFolder, rename } from './naming'
import { keepAndDelete, keepAndReplace } from './samePath'
import { keepBoth, merge } from './takenNames'
import { deleteTask } from './taskRemoval'
import { pauseOrResumeTask } from './tasks'
import { renameMany, tidyUp } from './tidying'
import { addTorrent } from './torrents'
import { trackAction } from './trackAction'
import { cancelTransfer, download, retryTransfers, upload } from './transfers'
import type { Environment } from '../environment/createEnvironment'
import type { Random } from '../random'

export const ACTIONS: Record<string, Action> = {
  rename,
  'rename many': renameMany,
  'tidy up': tidyUp,
  'new folder': createFolder,
  cut: (context) => paste(context, 'cut'),
  copy: (context) => paste(context, 'copy'),
  'keep both': keepBoth,
  merge,
  delete: deleteItems,
  restore,
  compress,
  extract,
  'extract several': extractSeveral,
  'move onto a full disk': moveOntoFullDisk,
  'keep and delete': keepAndDelete,
  'keep and replace': keepAndReplace,
  'cancel a job': cancelJob,
  upload,
  download,
  'download a folder': downloadFolder,
  'move between servers': (context) => moveBetweenServers(context, []),
  'move with damaged bytes': (context) => moveBetweenServers(context, ['damaged bytes']),
  'move a changing source': (context) => moveBetweenServers(context, ['changed source']),
  'move with both faults': (context) =>
    moveBetweenServers(context, ['damaged bytes', 'changed source']),
  'cancel a transfer': cancelTransfer,
  'retry transfers': retryTransfers,
  'add links': addLinks,
  'share a link': shareLink,
  'resend a link': resendLink,
  'add a torrent': addTorrent,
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
  typeCodes(env)
  if (!env.app.pendingActions.has(label)) trackAction(env, label, typeNewPasswords(env))
}
