import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { listAddresses, listNewAddresses } from '@/lib/servers/twins'
import type { TwinAnswer, TwinQuestion } from '@/stores/servers/testAndSave'

interface Props extends TwinQuestion {
  onClose: (answer?: TwinAnswer) => void
}

export default function TwinSheet({ twin, joined, onClose }: Props) {
  const hasNewAddress = joined !== null && listNewAddresses(twin, joined).length > 0
  const buttons = (
    <>
      {joined && (
        <Button
          label={hasNewAddress ? `Add the address to ${twin.name}` : `Use ${twin.name}`}
          onPress={() => onClose('join')}
        />
      )}
      <Button
        label="Save as another server"
        look={joined ? 'plain' : 'filled'}
        onPress={() => onClose('separate')}
      />
    </>
  )

  return (
    <BottomSheet title={`Already saved as ${twin.name}`} onDismiss={onClose} footer={buttons}>
      <AppText tone="inkSoft">
        This is the same NAS and account.{' '}
        {joined
          ? `${twin.name} can connect to ${listAddresses(joined).join(' or ')}.`
          : `${twin.name} cannot take this address: a server has one Relay ID, one address without HTTPS, or up to five with it.`}
      </AppText>
    </BottomSheet>
  )
}
