import { numberedName } from '@/lib/files/freeName'
import { isValidName } from '@/lib/files/names'

// The name goes into a quoted header, where iOS escapes nothing and Android writes %22 and the like.
const UNSENDABLE = /["\\/\p{Cc}\p{Cs}]/gu

/** The picked file's own name, as far as it can be sent. iOS gives its accents decomposed (NFD). */
export function uploadName(pickedName: string): string {
  const name = numberedName(pickedName.normalize('NFC').replace(UNSENDABLE, '_'), 1)
  return isValidName(name) ? name : 'Untitled'
}
