import { Linking } from 'react-native'

import AppText from '@/components/common/AppText'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useCore } from '@/context/useCore'

const LINKS = {
  'Read the licence': 'https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html',
  'Source code of VLCKit': 'https://code.videolan.org/videolan/VLCKit',
  'Source code of libVLC': 'https://code.videolan.org/videolan/vlc',
}

/** VLC comes as a pod, so `npm run licences` does not find it. */
export default function VlcNotice() {
  const { services, toasts } = useCore()
  if (!services.playerSupport.VlcView) return null
  return (
    <GroupCard title="VLC">
      <AppText variant="hint" tone="inkSoft">
        Farbay plays some videos with MobileVLCKit and libVLC, unmodified. They are copyright
        VideoLAN and the VLC authors, and come without any warranty. You may copy, change and
        replace them under the GNU Lesser General Public License, version 2.1 or later.
      </AppText>
      {Object.entries(LINKS).map(([label, url]) => (
        <SettingRow
          key={url}
          glyph="openIn"
          label={label}
          onPress={() => Linking.openURL(url).catch(toasts.showError)}
        />
      ))}
    </GroupCard>
  )
}
