import { describeFinishedJob } from '@/lib/files/jobs/describeJob'
import { createCore } from '@/stores/createCore'
import type { NameClashChoice } from '@/types/clashes'
import type { FinishedJob } from '@/types/jobs'

import type { NasOptions } from '../../../dev/nas/types'
import { afterTest } from '../../support/cleanup'
import { startNas } from '../../support/nas'
import { type Texts, writeTexts } from '../../support/nasFiles'
import { startCoreWith } from '../../support/startCore'

export const answer = (choice: NameClashChoice) => async () => ({ choice, appliesToAll: true })
export const cancel = async () => undefined

/** The app is about to be killed, so nobody is left to hear how this ends. */
export function abandon(operation: Promise<unknown>) {
  void Promise.allSettled([operation])
}

/** The app without its screens, on a NAS that has these files. */
export async function startFileManager(texts: Texts = {}, options?: NasOptions) {
  const nas = await startNas(options)
  writeTexts(nas, texts)
  const { core, phone, serverId } = await startCoreWith(nas)
  const { files } = core
  const at = (path: string) => ({ serverId, path })

  const pasteAs =
    (mode: 'cut' | 'copy') =>
    (paths: string[], folder: string, ask = cancel) => {
      files.clipboard.put({ serverId, paths, mode })
      return files.paste(at(folder), ask)
    }

  /** Kills the app and launches it again. Resolves to what it then says of the job it was running. */
  async function restart() {
    core.lifecycle.stop()
    const next = createCore(phone.services)
    afterTest(next.lifecycle.stop)
    const outcome = new Promise<FinishedJob>((resolve) => next.files.onJobFinished(resolve))
    await next.lifecycle.start()
    return describeFinishedJob(await outcome)
  }

  /** Fills a folder, and gives the paths of its files. */
  function fill(folder: string, count: number, nameAt?: (index: number) => string) {
    nas.files.fill(folder, count, nameAt)
    return nas.files.names(folder).map((name) => `${folder}/${name}`)
  }

  return {
    nas,
    core,
    phone,
    serverId,
    files,
    at,
    move: pasteAs('cut'),
    copy: pasteAs('copy'),
    restart,
    fill,
  }
}
