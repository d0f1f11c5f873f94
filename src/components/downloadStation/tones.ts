import type { StatusTone } from '@/theme/palettes'
import type { TaskStatus } from '@/types/downloadStation'
import type { LinkResult } from '@/types/outbox'

export const STATUS_TONES: Record<TaskStatus, StatusTone> = {
  waiting: 'inkSoft',
  downloading: 'accent',
  paused: 'caution',
  finishing: 'accent',
  finished: 'ok',
  seeding: 'ok',
  error: 'error',
}

export const OUTCOME_TONES: Record<LinkResult['outcome'], StatusTone> = {
  added: 'ok',
  queued: 'accent',
  unknown: 'caution',
  failed: 'error',
}
