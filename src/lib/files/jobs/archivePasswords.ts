import type { ExtractQuestions } from '@/types/jobs'

/** The passwords of one job's archives. They go into its requests, and are stored nowhere. */
export interface ArchivePasswords {
  of: (archivePath: string) => string | undefined
  /** Resolves to whether the user gave one. */
  ask: (archivePath: string) => Promise<boolean>
}

export function createArchivePasswords(
  askForPassword: ExtractQuestions['askForPassword'],
): ArchivePasswords {
  const passwords = new Map<string, string>()
  return {
    of: (archivePath) => passwords.get(archivePath),
    async ask(archivePath) {
      const password = await askForPassword({ archivePath, wasWrong: passwords.has(archivePath) })
      if (password !== undefined) passwords.set(archivePath, password)
      return password !== undefined
    },
  }
}
