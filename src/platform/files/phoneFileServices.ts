import type { FileServices } from '@/types/localFiles'

import { phoneFileDialogs } from './phoneFileDialogs'
import { phoneFileTransport } from './phoneFileTransport'
import { phoneLocalFiles } from './phoneLocalFiles'

export const phoneFileServices: FileServices = {
  localFiles: phoneLocalFiles,
  fileTransport: phoneFileTransport,
  fileDialogs: phoneFileDialogs,
}
