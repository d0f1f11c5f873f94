import type { FileServices } from '@/types/localFiles'

import { SCRATCH_FOLDER } from './localPaths'

/** The file stays until the next launch, as Android's receiver reads it after the sheet closes. */
export async function shareText(services: FileServices, name: string, text: string): Promise<void> {
  const path = `${SCRATCH_FOLDER}/${name}`
  services.localFiles.writeText(path, text)
  await services.fileDialogs.share(path)
}
