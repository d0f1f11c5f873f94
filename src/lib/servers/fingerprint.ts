/** In pairs of capitals, the way browsers show a certificate's SHA-256. */
export function describeFingerprint(sha256: string): string {
  return sha256.toUpperCase().replace(/(..)(?!$)/g, '$1 ')
}
