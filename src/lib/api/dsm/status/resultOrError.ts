import { NasError } from '@/lib/api/nasError'

/** Resolves to a call's error instead of rejecting, for a failure that is itself information. */
export async function resultOrError<Data>(call: Promise<Data>): Promise<Data | NasError> {
  try {
    return await call
  } catch (error) {
    if (error instanceof NasError) return error
    throw error
  }
}

/** The same for DSM's own answers alone. A call that got no answer or no session still rejects. */
export async function resultOrRefusal<Data>(call: Promise<Data>): Promise<Data | NasError> {
  const result = await resultOrError(call)
  if (!(result instanceof NasError)) return result
  if (['noPermission', 'unavailable', 'refused', 'unreadableReply'].includes(result.kind))
    return result
  throw result
}
