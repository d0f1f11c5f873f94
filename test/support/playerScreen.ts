import { screen, waitFor } from '@testing-library/react-native'

import { tap } from './gestures'
import { UNHURRIED } from './player'
import { openFolder } from './renderApp'
import { createTestPhone } from './testPhone'

export async function tapVideo(nas: { url: string }, name = 'Film.mp4', services = {}) {
  const { phone } = await openFolder(nas, '/video', {
    phone: createTestPhone({ ...UNHURRIED, ...services }),
  })
  await tap(name)
  return phone
}

/** Resolves to the player on the screen, once it plays. */
export async function findPlayingVideo() {
  const { player } = (await screen.findByTestId('video')).props
  await waitFor(() => expect(player.playing).toBe(true))
  return player
}
