import type { DownloadTask } from '@/types/downloads'
import type { SendAttempt } from '@/types/shares'

import { withEncodedCommas, withoutPassword } from './links'

/** `tasks` must have been listed before the link is sent. */
export function planAttempt(tasks: DownloadTask[], link: string, destination: string): SendAttempt {
  return { destination, olderTaskIds: tasksFor(tasks, link).map(({ id }) => id) }
}

export function hasArrived(tasks: DownloadTask[], link: string, attempt: SendAttempt): boolean {
  return tasksFor(tasks, link).some(
    ({ id, destination }) =>
      destination === attempt.destination && !attempt.olderTaskIds.includes(id),
  )
}

function tasksFor(tasks: DownloadTask[], link: string): DownloadTask[] {
  const spellings = [link, withEncodedCommas(link)].map(withoutPassword)
  return tasks.filter(({ uri }) => spellings.includes(withoutPassword(uri)))
}
