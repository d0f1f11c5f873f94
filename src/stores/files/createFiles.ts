import { parseTypedName } from '@/lib/files/names'
import type { Base } from '@/stores/createBase'
import type { Place } from '@/types/files'

export interface Files {
  createFolder: (parent: Place, typedName: string) => Promise<string>
}

export function createFiles({ connections, folderChanges }: Base): Files {
  return {
    createFolder: async (parent, typedName) =>
      connections
        .clientFor(parent.serverId)
        .createFolder(parent.path, parseTypedName(typedName))
        .finally(() => folderChanges.emit(parent)),
  }
}
