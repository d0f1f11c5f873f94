import { attemptAsync } from 'es-toolkit'

import { hasKind, NasError } from '@/lib/api/nasError'

/**
 * Download Station agrees to some changes and then ignores them, so only reading one back proves
 * it. That also settles a write whose answer was lost.
 */
export async function writeAndReadBack(
  write: Promise<unknown>,
  refusal: string,
  isKept: () => Promise<boolean>,
): Promise<void> {
  const [error] = await attemptAsync(() => write)
  if (error && !hasKind(error, 'answerLost')) throw error
  if (!(await isKept())) throw error ?? new NasError('refused', refusal)
}
