import { act, screen } from '@testing-library/react-native'

import { writeSubtitles } from '../../../dev/demo/writeSubtitles'
import { videoFile } from '../../support/doubles/videoPlayer'
import { tap } from '../../support/gestures'
import { startNasWithFilm } from '../../support/player'
import { findPlayingVideo, tapVideo } from '../../support/playerScreen'

const saying = (text: string) => writeSubtitles([{ start: 10, end: 12, text }], 'srt')

const TWO_LANGUAGES = { 'Film.de.srt': saying('Guten Tag'), 'Film.en.srt': saying('Good day') }

async function playToTheCue(files: object, prepare = (_nas) => {}) {
  const nas = await startNasWithFilm(videoFile({ subtitles: ['French'] }))
  Object.entries(files).forEach(([name, content]) => nas.files.write(`/video/${name}`, content))
  prepare(nas)
  await tapVideo(nas)
  const player = await findPlayingVideo()
  act(() => player.watchUntil(10))
  return player
}

async function showEnglish() {
  const player = await playToTheCue(TWO_LANGUAGES)
  await screen.findByText('Good day')
  return player
}

describe('subtitles beside a video', () => {
  test('show by themselves in the phone’s language', async () => {
    await playToTheCue(TWO_LANGUAGES)

    expect(await screen.findByText('Good day')).toBeOnTheScreen()
  })

  test('can be switched to another file', async () => {
    await showEnglish()

    await tap('Audio and subtitles')
    await tap('German subtitles')

    expect(await screen.findByText('Guten Tag')).toBeOnTheScreen()
  })

  test.each(['No subtitles', 'French subtitles'])('give way to "%s"', async (choice) => {
    await showEnglish()

    await tap('Audio and subtitles')
    await tap(choice)

    expect(screen.queryByText('Good day')).not.toBeOnTheScreen()
  })

  test('can be delayed', async () => {
    const player = await showEnglish()
    act(() => player.watchUntil(12.1))

    await tap('Audio and subtitles')
    await tap('Delay, size and encoding…')
    await tap('Show later')
    await tap('Close')

    expect(screen.getByText('Good day')).toBeOnTheScreen()
  })

  test('can be made larger', async () => {
    await showEnglish()

    await tap('Audio and subtitles')
    await tap('Delay, size and encoding…')
    await tap('Large', 'radio')
    await tap('Close')

    expect(screen.getByText('Good day')).toHaveStyle({ fontSize: 17 * 1.35 })
  })

  test('show once their encoding has been chosen, if it is not UTF-8', async () => {
    await playToTheCue({ 'Film.srt': Buffer.from(saying('Grüße'), 'latin1') })

    await tap('Encoding…')
    await tap(/Western European/)

    expect(await screen.findByText('Grüße')).toBeOnTheScreen()
  })

  test.each([
    ['hold no cue', 'rubbish', /no lines that can be read/],
    ['are too large', Buffer.alloc(5 * 1024 * 1024), /over the limit/],
  ])('say so when they %s', async (_problem, content, words) => {
    await playToTheCue({ 'Film.srt': content })

    expect(await screen.findByText(words)).toBeOnTheScreen()
  })

  test('say so when they cannot be fetched', async () => {
    await playToTheCue(TWO_LANGUAGES, (nas) => nas.files.setAccess('/video/Film.en.srt', 'none'))

    expect(await screen.findByText(/Could not load the subtitles/)).toBeOnTheScreen()
  })

  test('do not hold up the video', async () => {
    const nas = await startNasWithFilm()
    nas.files.write('/video/Film.srt', saying('Good day'))

    await tapVideo(nas, 'Film.mp4', { decodeText: () => new Promise(() => {}) })

    expect(await findPlayingVideo()).toMatchObject({ playing: true })
  })
})
