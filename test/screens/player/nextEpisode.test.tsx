import { act, screen } from '@testing-library/react-native'

import { writeSubtitles } from '../../../dev/demo/writeSubtitles'
import { videoFile } from '../../support/doubles/videoPlayer'
import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { UNHURRIED } from '../../support/player'
import { findPlayingVideo, tapVideo } from '../../support/playerScreen'

/** Its waits of one second end only when the test says so. */
function createCountdownClock() {
  const waiting = []
  const wait = (durationMs: number, signal: AbortSignal) =>
    durationMs === 1000
      ? new Promise((resolve) => waiting.push(resolve))
      : UNHURRIED.clock.wait(durationMs, signal)

  async function passSeconds(count: number) {
    for (let second = 0; second < count; second += 1) {
      await act(async () => waiting.splice(0).forEach((resolve) => resolve()))
    }
  }

  return { clock: { ...UNHURRIED.clock, wait }, passSeconds }
}

async function playFirstEpisode() {
  const nas = await startNas()
  for (const episode of ['S01E01', 'S01E02']) {
    nas.files.write(`/video/${episode}.mp4`, videoFile())
    for (const language of ['en', 'de']) {
      const cue = { start: 0, end: 9, text: `${episode} in ${language}` }
      nas.files.write(`/video/${episode}.${language}.srt`, writeSubtitles([cue], 'srt'))
    }
  }
  const { clock, passSeconds } = createCountdownClock()
  const phone = await tapVideo(nas, 'S01E01.mp4', { clock })
  await screen.findByText('S01E01 in en')
  return { phone, passSeconds, player: await findPlayingVideo() }
}

async function finishFirstEpisode() {
  const app = await playFirstEpisode()
  act(() => app.player.watchToEnd())
  return app
}

const title = () => screen.getByRole('heading', { name: /^S01/ })

describe('the next episode', () => {
  test('starts after a countdown', async () => {
    const { passSeconds } = await finishFirstEpisode()

    await passSeconds(10)

    expect(title()).toHaveTextContent('S01E02.mp4')
  })

  test('does not start once the countdown is cancelled', async () => {
    const { passSeconds } = await finishFirstEpisode()

    await tap('Cancel')
    await passSeconds(10)

    expect(title()).toHaveTextContent('S01E01.mp4')
  })

  test('does not start while the app is in the background', async () => {
    const { phone, passSeconds } = await finishFirstEpisode()

    act(() => phone.setActive(false))
    await passSeconds(10)

    expect(title()).toHaveTextContent('S01E01.mp4')
  })

  test('keeps the language of the subtitles', async () => {
    await playFirstEpisode()
    await tap('Audio and subtitles')
    await tap('German subtitles')

    await tap('Next episode')

    expect(await screen.findByText('S01E02 in de')).toBeOnTheScreen()
  })
})
