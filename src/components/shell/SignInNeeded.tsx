import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useAskForPassword } from '@/components/servers/useAskForPassword'
import { useCore } from '@/context/useCore'
import { describeErrorCode } from '@/lib/errorCodes'
import { isAboutCode, isAboutPassword, nameSignInProblem } from '@/lib/servers/signInProblems'
import type { ErrorCode } from '@/types/errors'
import type { Server } from '@/types/server'

interface Props {
  server: Server
  problem: ErrorCode
}

export default function SignInNeeded({ server, problem }: Props) {
  const { connections } = useCore()
  const askForPassword = useAskForPassword()
  const hint =
    problem === 'passwordNeeded'
      ? `Sign in to ${server.name} as ${server.username}.`
      : describeErrorCode(problem)

  return (
    <EmptyState glyph="key" title={nameSignInProblem(problem)} hint={hint}>
      {isAboutPassword(problem) ? (
        <Button label="Enter password" onPress={() => askForPassword(server)} />
      ) : (
        <Button
          label={isAboutCode(problem) ? 'Enter code' : 'Retry'}
          onPress={() => connections.retry(server.id)}
        />
      )}
    </EmptyState>
  )
}
