import { describeCount, describeSpeed, describeTimeLeft, joinDetails } from '@/lib/format'
import type { DetailedTask } from '@/types/downloadStation'
import type { FailureCause } from '@/types/taskDetails'

import { isComplete } from './taskRules'

export type Remedy =
  'open' | 'resume' | 'retry' | 'reconnect' | 'changeDestination' | 'setDefaultFolder'

/** How a task is doing, in plain words, and what the user can do about it. */
export interface Diagnosis {
  headline: string
  explanation: string
  /** It has not failed, yet it is getting nowhere. */
  isStuck?: boolean
  remedy?: Remedy
}

const FAILURES: Record<FailureCause, Omit<Diagnosis, 'headline'>> = {
  space: {
    explanation: 'Free some space or choose a folder on another volume, and then resume.',
    remedy: 'changeDestination',
  },
  destination: {
    explanation: 'Choose another folder, and then resume.',
    remedy: 'changeDestination',
  },
  duplicate: {
    explanation: 'This task is not needed. Deleting it leaves the first one and its files alone.',
  },
  other: {
    explanation: 'If trying again fails too, delete the task and look for another link.',
    remedy: 'retry',
  },
}

export function diagnose(task: DetailedTask, lacksDefaultFolder: boolean): Diagnosis {
  const { status, statusNote, failureCause } = task
  if (isComplete(task)) return { ...diagnoseComplete(task), remedy: 'open' }
  if (status === 'error')
    return { headline: statusNote ?? 'Failed', ...FAILURES[failureCause ?? 'other'] }
  if (status === 'paused') {
    return {
      headline: 'Paused',
      explanation: 'Nothing is downloaded until you resume.',
      remedy: 'resume',
    }
  }
  if (status === 'finishing') {
    return {
      headline: statusNote ?? 'Finishing',
      explanation: 'All the data has arrived, and is being put in place.',
    }
  }
  if (statusNote) return { headline: statusNote, explanation: 'The download goes on after that.' }
  return status === 'waiting'
    ? diagnoseWaiting(task, lacksDefaultFolder)
    : diagnoseDownloading(task)
}

function diagnoseComplete({ status, destination, leechers }: DetailedTask): Diagnosis {
  if (status === 'finished')
    return { headline: 'Finished', explanation: `It was saved in ${destination}.` }
  if (status === 'paused')
    return { headline: 'Finished', explanation: 'It is not seeding. Resume it to share it again.' }
  return {
    headline: 'Finished, and seeding',
    explanation: `It is being shared with ${describeCount(leechers, 'peer')}.`,
  }
}

function diagnoseWaiting({ destination }: DetailedTask, lacksDefaultFolder: boolean): Diagnosis {
  if (!lacksDefaultFolder) {
    return {
      headline: 'Waiting for its turn',
      explanation:
        'Download Station runs only so many tasks at once, and only when its schedule allows.',
    }
  }
  return {
    headline: 'Waiting: no default folder',
    explanation: `Download Station may start nothing for this account until it has a default folder, such as ${destination}.`,
    isStuck: true,
    remedy: 'setDefaultFolder',
  }
}

function diagnoseDownloading(task: DetailedTask): Diagnosis {
  const { size, downloaded, speed, seeders } = task
  if (speed === 0)
    return {
      ...diagnoseStall(task),
      isStuck: true,
      remedy: task.type === 'bt' ? 'reconnect' : undefined,
    }
  return {
    headline: `Downloading at ${describeSpeed(speed)}`,
    explanation: joinDetails(
      describeTimeLeft(size - downloaded, speed) ?? 'The size is not known yet',
      seeders > 0 && `${describeCount(seeders, 'seeder')} connected`,
    ),
  }
}

function diagnoseStall({ type, size, seeders, leechers }: DetailedTask): Diagnosis {
  if (type !== 'bt' || seeders > 0) {
    return {
      headline: 'Stalled: nothing is arriving',
      explanation: 'The source is sending no data just now. This often passes by itself.',
    }
  }
  const headline = 'Stalled: no seeders connected'
  const advice = 'Reconnect to ask the trackers again, or wait for a seeder.'
  if (size === 0)
    return { headline, explanation: `Nobody has sent the torrent's list of files yet. ${advice}` }
  const who = leechers > 0 ? 'No connected peer has the whole torrent.' : 'Nobody is connected.'
  return { headline, explanation: `${who} ${advice}` }
}
