import { createEmitter } from '@/lib/emitter'
import type { Player, VideoPlayerEvents } from '@/types/player'

type EventName = keyof VideoPlayerEvents
type Payload<Name extends EventName> = Parameters<VideoPlayerEvents[Name]>[0]

interface PlayerEvents extends Pick<Player, 'addListener'> {
  /** The payload needs only the fields that the app reads. */
  emit: <Name extends EventName>(name: Name, payload?: Partial<Payload<Name>>) => void
}

/** Lets another player send the events of expo-video's. */
export function createPlayerEvents(): PlayerEvents {
  const emitter = createEmitter<{ name: EventName; payload: unknown }>()
  return {
    emit: (name, payload) => emitter.emit({ name, payload }),
    addListener(wanted, listener) {
      const notify = listener as (payload: unknown) => void
      return {
        remove: emitter.subscribe(({ name, payload }) => name === wanted && notify(payload)),
      }
    },
  }
}
