import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { FileServices } from '@/types/localFiles'
import type { TransferCalls } from '@/types/transfers'

import { download } from './download'
import { upload } from './upload'

export function transferCalls(
  dsm: Dsm,
  phone: Pick<FileServices, 'localFiles' | 'courier'>,
): TransferCalls {
  return {
    upload: (source, folder, options) => upload(dsm, phone, source, folder, options),
    download: (path, destination, options) => download(dsm, phone, path, destination, options),
  }
}
