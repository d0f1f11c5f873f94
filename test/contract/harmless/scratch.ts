import type { NasClient } from '@/types/nasClient'

/** All that a harmless test may touch. It is filled in before each test. */
export interface Scratch {
  client: NasClient
  /** An empty folder for this test alone. */
  folder: string
}
