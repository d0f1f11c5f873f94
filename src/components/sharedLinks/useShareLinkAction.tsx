import type { Action } from '@/components/common/ActionSheet'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'
import type { SharedLink } from '@/types/sharedLinks'

import LinkSheet from './LinkSheet'
import NewLinkSheet from './NewLinkSheet'
import { useLinkSharing } from './useLinkSharing'

/** Asks for a link's terms, then copies the link and shows it as the NAS stored it. */
export function useShareLinkAction(serverId: string): (entry: FileEntry) => Action {
  const sheets = useSheets()
  const { copy } = useLinkSharing()

  async function present(link: SharedLink): Promise<void> {
    const wasCopied = await copy(link)
    void sheets.open((close) => <LinkSheet link={link} wasCopied={wasCopied} onClose={close} />)
  }

  function askForTerms(entry: FileEntry): void {
    void sheets.open((close) => (
      <NewLinkSheet serverId={serverId} entry={entry} onCreated={present} onClose={close} />
    ))
  }

  return (entry) => ({ glyph: 'link', label: 'Share link', onPress: () => askForTerms(entry) })
}
