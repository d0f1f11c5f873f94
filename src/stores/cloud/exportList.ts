import { LIST_FILE_NAME, writeListFile } from '@/lib/cloud/listFile'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { FileServices } from '@/types/localFiles'

export function exportServerList({ services, servers }: CoreDeps): Promise<void> {
  return shareAsFile(services, LIST_FILE_NAME, writeListFile(servers.store.getState()))
}

/** The file stays until the next launch, as Android's receiver reads it after the sheet closes. */
export async function shareAsFile(
  services: FileServices,
  name: string,
  text: string,
): Promise<void> {
  const path = `${SCRATCH_FOLDER}/${name}`
  services.localFiles.writeText(path, text)
  await services.fileDialogs.share(path)
}
