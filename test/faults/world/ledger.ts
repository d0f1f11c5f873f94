import type { NameClashChoice } from '@/types/clashes'

import type { Fact } from './facts'

export interface StoryLine {
  topic: 'User' | 'Fault' | 'App'
  /** A few words, by which lines are counted. */
  event: string
  detail: string
}

/** The app has said that all of these facts now hold, or that they did not come about. */
interface Report {
  words: string
  isDone: boolean
  facts: Fact[]
}

interface Login {
  password: string
  /** The refusal reached the app, which lived long enough to note it. */
  wasRefused: boolean
}

export type Ledger = ReturnType<typeof createLedger>

/** What the user had, asked for and was told. The judge holds the end of a run against it. */
export function createLedger() {
  const story: StoryLine[] = []
  return {
    story,
    note(topic: StoryLine['topic'], event: string, detail = ''): void {
      story.push({ topic, event, detail })
    },
    /** What was put on the servers behind the app's back, by place. */
    planted: new Map<string, string>(),
    /** The changes that the user asked for, and the steps on the way to them. */
    allowed: [] as Fact[],
    /** The places whose content the user agreed to lose. */
    expendable: new Set<string>(),
    /** The content that the user asked to have on the phone. */
    wantedOnPhone: new Set<string>(),
    /** The links and the transfer ids that the app has taken charge of. */
    accepted: { links: new Set<string>(), transfers: new Set<string>() },
    /** By folder, what the user answers whenever an upload's name is taken. */
    uploadChoices: new Map<string, NameClashChoice>(),
    reports: [] as Report[],
    logins: [] as Login[],
    mishaps: [] as string[],
  }
}
