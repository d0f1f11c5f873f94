import { WordedError } from '@/lib/errors'

/** Authenticator apps show '012 345'. The code stays text, so that a leading zero survives. */
export function readOneTimeCode(typed: string): string {
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '')
  if (!/^\d{6}$/.test(code)) throw new WordedError('Enter the 6 digits of the code.')
  return code
}
