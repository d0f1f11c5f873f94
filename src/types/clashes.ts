import type { FileEntry } from './files'

export type NameClashChoice = 'keepBoth' | 'newFolder' | 'skip' | 'merge' | 'replace'

export interface NameClash {
  /** What already has the name. */
  existing: FileEntry
  /** What is arriving, for the user to compare. An `mtime` of 0 is not shown. */
  incoming?: Pick<FileEntry, 'isDir' | 'size' | 'mtime'>
}

export interface ClashQuestion extends NameClash {
  /** The first is the default. */
  choices: NameClashChoice[]
  /** How many more clashes follow this one. */
  othersLeft: number
  /** The answer covers the others too, so "Apply to all" is not offered. */
  isOneDecision?: boolean
  /** What has the name is an upload that has yet to arrive. */
  isOnItsWay?: boolean
}

export interface ClashAnswer {
  choice: NameClashChoice
  appliesToAll?: boolean
}

/** Resolves to undefined when the user cancels. */
export type AskAboutClash = (question: ClashQuestion) => Promise<ClashAnswer | undefined>
