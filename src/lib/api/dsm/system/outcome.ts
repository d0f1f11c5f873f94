import { NasError } from '@/lib/api/nasError'

/** Resolves to a call's error instead of rejecting, for a failure that is itself information. */
export async function outcomeOf<Data>(call: Promise<Data>): Promise<Data | NasError> {
  try {
    return await call
  } catch (error) {
    if (error instanceof NasError) return error
    throw error
  }
}

/** The same for DSM's own refusals alone. A call that got no answer or no session still rejects. */
export async function answerTo<Data>(call: Promise<Data>): Promise<Data | NasError> {
  const outcome = await outcomeOf(call)
  if (!(outcome instanceof NasError)) return outcome
  if (['noPermission', 'unavailable', 'refused'].includes(outcome.kind)) return outcome
  throw outcome
}
