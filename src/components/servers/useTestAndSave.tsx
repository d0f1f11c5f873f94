import { useEffect, useRef, useState } from 'react'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { ServerSubmission } from '@/lib/servers/form'
import type { CertificateQuestion } from '@/stores/servers/connectionTest'
import { createTestAndSave, type SetupOutcome } from '@/stores/servers/testAndSave'

import CertificateSheet from './CertificateSheet'

interface Setup {
  testAndSave: (submission: ServerSubmission) => Promise<SetupOutcome>
  cancel: () => void
}

/** A test that is under way is cancelled when its form closes. */
export function useTestAndSave(serverId: string): Setup {
  const core = useCore()
  const sheets = useSheets()
  const [run] = useState(() => createTestAndSave(core, serverId))
  const underWay = useRef<AbortController>(null)

  useEffect(() => () => underWay.current?.abort(), [])

  async function askToTrust(question: CertificateQuestion): Promise<boolean> {
    const answer = await sheets.open<true>((close) => (
      <CertificateSheet certificate={question} onClose={close} />
    ))
    return answer === true
  }

  return {
    testAndSave(submission) {
      underWay.current?.abort()
      underWay.current = new AbortController()
      return run({ ...submission, askToTrust, signal: underWay.current.signal })
    },
    cancel: () => underWay.current?.abort(),
  }
}
