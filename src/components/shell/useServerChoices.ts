import type { Action } from '@/components/common/ActionSheet'
import { useServers } from '@/context/useServers'
import { joinDetails } from '@/lib/format'

/** One menu item for each server. Choosing the one that is already chosen changes nothing. */
export function useServerChoices(
  chosenId: string | undefined,
  onChoose: (serverId: string) => void,
): Action[] {
  return useServers().map(({ id, name, username, relayId, host }) => ({
    glyph: 'server',
    label: name,
    hint: joinDetails(username, relayId ?? host),
    isChosen: id === chosenId,
    onPress: () => id !== chosenId && onChoose(id),
  }))
}
