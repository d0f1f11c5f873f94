import type { FileServices } from '@/types/localFiles'

import { phoneCourier } from './phoneCourier'
import { phoneFileDialogs } from './phoneFileDialogs'
import { phoneLocalFiles } from './phoneLocalFiles'

export const phoneFileServices: FileServices = {
  localFiles: phoneLocalFiles,
  courier: phoneCourier,
  fileDialogs: phoneFileDialogs,
}
