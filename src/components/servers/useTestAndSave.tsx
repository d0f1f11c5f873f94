import { useEffect, useRef, useState } from 'react'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { ServerSubmission } from '@/lib/servers/form'
import type { CertificateQuestion } from '@/stores/servers/connectionTest'
import { createTestAndSave, type SetupOutcome } from '@/stores/servers/testAndSave'

import CertificateSheet from './CertificateSheet'
import { useAskAboutDuplicate } from './useAskAboutDuplicate'

interface TestAndSaveControls {
  testAndSave: (submission: ServerSubmission) => Promise<SetupOutcome>
  cancel: () => void
}

/** A test that is under way is cancelled when its form closes. */
export function useTestAndSave(serverId: string, onTrusted?: () => void): TestAndSaveControls {
  const core = useCore()
  const sheets = useSheets()
  const askAboutDuplicate = useAskAboutDuplicate()
  const [run] = useState(() => createTestAndSave(core, serverId))
  const controller = useRef<AbortController>(null)

  useEffect(() => () => controller.current?.abort(), [])

  async function askToTrust(question: CertificateQuestion): Promise<boolean> {
    const answer = await sheets.open<true>((close) => (
      <CertificateSheet certificate={question} onClose={close} />
    ))
    if (answer) onTrusted?.()
    return answer === true
  }

  return {
    testAndSave(submission) {
      controller.current?.abort()
      controller.current = new AbortController()
      return run({
        ...submission,
        askToTrust,
        askAboutDuplicate,
        signal: controller.current.signal,
      })
    },
    cancel: () => controller.current?.abort(),
  }
}
