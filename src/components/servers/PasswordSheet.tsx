import { useState } from 'react'
import * as v from 'valibot'

import PromptSheet from '@/components/common/PromptSheet'
import { useServer, useSignInProblem } from '@/context/useServers'
import { hostAndPort } from '@/lib/api/route/serverOrigin'
import { UserFacingError } from '@/lib/errors'
import { describeAddress, PLAIN_HTTP_WARNING } from '@/lib/servers/describeServer'
import { passwordSchema } from '@/lib/servers/form'
import { describeSignInProblem } from '@/lib/servers/signInProblems'
import type { Server } from '@/types/server'

import { useTestAndSave } from './useTestAndSave'

interface Props {
  server: Server
  onClose: (signedIn?: true) => void
}

export default function PasswordSheet({ server, onClose }: Props) {
  const { testAndSave } = useTestAndSave(server.id)
  const isOutdated = useServer(server.id)?.updatedAt !== server.updatedAt
  // It is kept as it was, because a refusal in this sheet shows under the field.
  const [problem] = useState(useSignInProblem(server))
  const reason = problem && problem !== 'passwordNeeded' ? `${describeSignInProblem(problem)} ` : ''

  async function signIn(password: string): Promise<void> {
    const { issues } = v.safeParse(passwordSchema, password)
    if (issues) throw new UserFacingError(issues[0].message)
    if (isOutdated)
      throw new UserFacingError('Another device has just changed this server. Open it again.')
    await testAndSave({ settings: server, password, saveAnyway: false })
    onClose(true)
  }

  return (
    <PromptSheet
      title={`Sign in to ${server.name}`}
      message={reason + describeDestination(server)}
      field={{ label: 'Password', isSecret: true, autoComplete: 'current-password' }}
      submitLabel="Sign in"
      onSubmit={signIn}
      onDismiss={onClose}
    />
  )
}

/** Lists every address that may get the password, since another device may have changed them. */
function describeDestination(server: Server): string {
  const addresses = [describeAddress(server), ...server.furtherAddresses.map(hostAndPort)]
  const request = `Enter the password of ${server.username} at ${addresses.join(' or ')}.`
  return server.https ? request : `${request} ${PLAIN_HTTP_WARNING}`
}
