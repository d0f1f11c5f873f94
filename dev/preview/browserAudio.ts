import { noop } from 'es-toolkit'

import { createEmitter } from '@/lib/emitter'
import type { Audio, AudioEvent } from '@/types/music'

import { gatewayUrl } from './gateway'

export function createBrowserAudio(): Audio {
  const element = document.createElement('audio')
  const events = createEmitter<AudioEvent>()
  // It rejects when a pause or another track comes first. A real failure arrives as an event.
  const play = () => void element.play().catch(noop)

  function report(): void {
    const times = { position: element.currentTime, duration: element.duration || 0 }
    if (element.readyState < element.HAVE_FUTURE_DATA) events.emit({ ...times, phase: 'loading' })
    else events.emit({ ...times, phase: element.paused ? 'paused' : 'playing' })
  }

  for (const name of ['playing', 'pause', 'waiting', 'timeupdate']) {
    element.addEventListener(name, report)
  }
  element.addEventListener('ended', () => events.emit('ended'))
  element.addEventListener('error', () => events.emit('failed'))

  return {
    load(target, position) {
      element.src = gatewayUrl(target)
      element.currentTime = position
      play()
    },
    showOnLockScreen: noop,
    play,
    pause: () => element.pause(),
    seek: (position) => void (element.currentTime = position),
    stop() {
      element.removeAttribute('src')
      element.load()
    },
    onEvent: events.subscribe,
  }
}
