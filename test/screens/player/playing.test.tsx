import { act, screen, waitFor } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { audioFile } from '../../support/doubles/audioPlayer'
import { videoFile } from '../../support/doubles/videoPlayer'
import { tap } from '../../support/gestures'
import { FILM, startNasWithFilm, UNHURRIED } from '../../support/player'
import { findPlayingVideo, tapVideo } from '../../support/playerScreen'
import { openFolder } from '../../support/renderApp'
import { createTestPhone } from '../../support/testPhone'
import { DOWNLOAD } from '../../support/transferFaults'

async function playFilm(content?: string) {
  const nas = await startNasWithFilm(content)
  const phone = await tapVideo(nas)
  return { nas, phone, player: await findPlayingVideo() }
}

function rotateToLandscape() {
  const window = { ...Dimensions.get('window'), width: 844, height: 390 }
  act(() => Dimensions.set({ window }))
}

describe('the player', () => {
  test('closes to the folder', async () => {
    await playFilm()

    await tap('Close')

    expect(await screen.findByRole('tab', { name: 'Files' })).toBeOnTheScreen()
  })

  test('downloads the video that is playing', async () => {
    const { phone } = await playFilm()

    await tap('Download')

    await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['Film.mp4']))
  })

  test('pauses when another screen covers it', async () => {
    const { nas, player } = await playFilm()
    nas.inject(DOWNLOAD, { kind: 'holdReply' })

    await tap('Download')
    await tap('View')

    await waitFor(() => expect(player.playing).toBe(false))
  })

  test('stops the music', async () => {
    const nas = await startNasWithFilm()
    nas.files.write('/video/Song.mp3', audioFile('song'))
    const { phone } = await openFolder(nas, '/video', { phone: createTestPhone(UNHURRIED) })
    await tap('Song.mp3')
    await waitFor(() => expect(phone.audio.heard()).toBe('song'))

    await tap('Film.mp4')
    await findPlayingVideo()

    expect(phone.audio.heard()).toBeNull()
  })

  test('goes into picture in picture', async () => {
    await playFilm()

    await tap('Picture in picture')

    expect(await screen.findByText('Playing in picture in picture')).toBeOnTheScreen()
  })

  test.each([
    ['French audio', { audioTrack: { label: 'French' } }],
    ['German subtitles', { subtitleTrack: { label: 'German' } }],
  ])('switches to %s', async (choice, expected) => {
    const { player } = await playFilm(
      videoFile({ audio: ['English', 'French'], subtitles: ['German'] }),
    )

    await tap('Audio and subtitles')
    await tap(choice)

    expect(player).toMatchObject(expected)
  })

  test.each([
    ['Resume from 1:30', 90],
    ['Start over', 0],
  ])('obeys "%s" for a video that was left', async (answer, position) => {
    const { player } = await playFilm()
    player.watchUntil(90)
    await tap('Close')

    await tap('Film.mp4')
    await tap(answer)

    expect((await findPlayingVideo()).currentTime).toBe(position)
  })

  test('keeps the same stream when the phone is turned', async () => {
    const { player } = await playFilm()
    player.watchUntil(90)

    rotateToLandscape()

    expect(await findPlayingVideo()).toMatchObject({
      currentTime: 90,
      sources: [expect.anything()],
    })
  })

  test('hides its controls on its side until the picture is tapped', async () => {
    await playFilm()
    rotateToLandscape()
    await waitFor(() => expect(screen.queryByLabelText('Pause')).not.toBeOnTheScreen())

    act(() => fireGestureHandler(getByGestureTestId('video-tap')))

    expect(screen.getByLabelText('Pause')).toBeOnTheScreen()
  })

  test('shows its faded controls again when it is turned upright', async () => {
    await playFilm()
    const upright = Dimensions.get('window')
    rotateToLandscape()
    await waitFor(() => expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen())

    act(() => Dimensions.set({ window: upright }))

    expect(screen.getByLabelText('Close')).toBeOnTheScreen()
  })

  test('shows its faded controls again when the system pauses it', async () => {
    const { player } = await playFilm()
    rotateToLandscape()
    await waitFor(() => expect(screen.queryByLabelText('Pause')).not.toBeOnTheScreen())

    act(() => player.pause())

    expect(await screen.findByLabelText('Play')).toBeOnTheScreen()
  })

  test('says so when loading is slow', async () => {
    const nas = await startNasWithFilm()
    nas.inject({ api: 'FileStation.Download' }, { kind: 'holdReply' })

    await tapVideo(nas)

    expect(await screen.findByText(/Still loading/)).toBeOnTheScreen()
  })
})

describe('a video that does not play', () => {
  async function tapMkv() {
    const nas = await startNasWithFilm()
    nas.files.write('/video/Show.mkv', videoFile())
    return { nas, phone: await tapVideo(nas, 'Show.mkv') }
  }

  test('names a format that the phone lacks, without asking the NAS', async () => {
    const { nas } = await tapMkv()

    await screen.findByText('This device cannot play MKV files')

    expect(nas.callsTo('FileStation.Download', 'download')).toEqual([])
  })

  test('can be downloaded instead', async () => {
    const { phone } = await tapMkv()

    await tap('Download')

    await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['Show.mkv']))
  })

  test.each([
    ['its codec', (nas) => nas.files.write(FILM, 'noise'), /codec is not supported/],
    ['an empty file', (nas) => nas.files.write(FILM, ''), 'This file is empty'],
  ])('blames %s', async (_cause, spoil, words) => {
    const nas = await startNasWithFilm()
    spoil(nas)

    await tapVideo(nas)

    expect(await screen.findByText(words)).toBeOnTheScreen()
  })

  test('says when the account may not read it', async () => {
    const { nas, player } = await playFilm()
    nas.files.setAccess(FILM, 'none')

    await player.seekTo(240)

    expect(await screen.findByText(/not be allowed/)).toBeOnTheScreen()
  })

  test.each(['Download', 'Open in…'])('offers %s when the stream has broken', async (name) => {
    const { nas, player } = await playFilm()
    nas.setReachability('dropping')

    await player.seekTo(240)

    await screen.findByText('The server cannot be reached')
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  test('goes on from its place after Try again', async () => {
    const { nas, player } = await playFilm()
    nas.setReachability('dropping')
    await player.seekTo(240)
    await screen.findByText('The server cannot be reached')
    nas.setReachability('up')

    await tap('Try again')

    expect((await findPlayingVideo()).currentTime).toBe(240)
  })
})
