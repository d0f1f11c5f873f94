import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { listAddresses, listNewAddresses } from '@/lib/servers/duplicates'
import type { DuplicateAnswer, DuplicateQuestion } from '@/stores/servers/testAndSave'

interface Props extends DuplicateQuestion {
  onClose: (answer?: DuplicateAnswer) => void
}

export default function DuplicateSheet({ duplicate, joined, onClose }: Props) {
  const hasNewAddress = joined !== null && listNewAddresses(duplicate, joined).length > 0
  const buttons = (
    <>
      {joined && (
        <Button
          label={hasNewAddress ? `Add the address to ${duplicate.name}` : `Use ${duplicate.name}`}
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
    <BottomSheet title={`Already saved as ${duplicate.name}`} onDismiss={onClose} footer={buttons}>
      <AppText tone="inkSoft">
        This is the same NAS and account.{' '}
        {joined
          ? `${duplicate.name} can connect to ${listAddresses(joined).join(' or ')}.`
          : `${duplicate.name} cannot take this address: a server has one Relay ID, one address without HTTPS, or up to five with it.`}
      </AppText>
    </BottomSheet>
  )
}
