import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useShowFolder } from '@/context/useShowFolder'
import { needsPassword } from '@/stores/servers/credentialsStore'
import type { Server } from '@/types/server'

import { useAskForPassword } from './useAskForPassword'

type ServerActions = Record<'open' | 'edit' | 'remove' | 'openMenu', (server: Server) => void>

export function useServerActions(): ServerActions {
  const { servers, credentials, places, toasts } = useCore()
  const navigation = useRootNavigation()
  const { confirm, showMenu } = useDialogs()
  const askForPassword = useAskForPassword()
  const showFolder = useShowFolder()

  async function open(server: Server): Promise<void> {
    const mustAsk = needsPassword(credentials.store.getState(), server)
    if (mustAsk && !(await askForPassword(server))) return
    showFolder(places.lastFolderOn(server.id))
  }

  function edit(server: Server): void {
    navigation.navigate('ServerForm', { serverId: server.id })
  }

  async function remove(server: Server): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${server.name}?`,
      message:
        'Farbay forgets this server and its password, here and on every device that syncs with this one. Its unfinished transfers are cancelled. Nothing on the NAS is deleted.',
      confirmLabel: 'Delete server',
      isDestructive: true,
    })
    if (isConfirmed) await servers.remove(server.id).catch(toasts.showError)
  }

  function openMenu(server: Server): void {
    showMenu({
      title: server.name,
      actions: [
        { glyph: 'edit', label: 'Edit', onPress: () => edit(server) },
        { glyph: 'delete', label: 'Delete', isDestructive: true, onPress: () => remove(server) },
      ],
    })
  }

  return { open, edit, remove, openMenu }
}
