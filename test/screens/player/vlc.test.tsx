import { screen, waitFor } from '@testing-library/react-native'
import { useEffect, useEffectEvent } from 'react'

import { videoFile } from '../../support/doubles/videoPlayer'
import { createVlcView } from '../../support/doubles/vlcView'
import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { findPlayingVideo, tapVideo } from '../../support/playerScreen'
import { renderApp } from '../../support/renderApp'
import { createTestPhone } from '../../support/testPhone'
import { testPlayerSupport } from '../../support/testPlayerSupport'

/** Resolves to the list of VLC's views, which grows as the screen mounts them. */
async function openOnPhoneWithVlc(name: string, content: string) {
  const views = []

  function VlcView({ ref, ...props }) {
    const readProps = useEffectEvent(() => props)
    useEffect(() => {
      const view = createVlcView(() => readProps())
      views.push(view)
      ref(view)
      return view.unmount
    }, [ref])
    return null
  }

  const nas = await startNas()
  nas.files.write(`/video/${name}`, content)
  await tapVideo(nas, name, { playerSupport: { ...testPlayerSupport, VlcView } })
  return views
}

test('an MKV plays in VLC', async () => {
  const views = await openOnPhoneWithVlc('Film.mkv', videoFile())

  await waitFor(() => expect(views).toMatchObject([{ playing: true }]))
})

test('an MP4 stays with the system’s player', async () => {
  const views = await openOnPhoneWithVlc('Film.mp4', videoFile())

  await findPlayingVideo()

  expect(views).toEqual([])
})

test('an MP4 that the system’s player cannot decode can be tried in VLC', async () => {
  const views = await openOnPhoneWithVlc('Film.mp4', videoFile({ isSupported: false }))

  await tap('Try the other player')

  await waitFor(() => expect(views).toMatchObject([{ playing: true }]))
})

test('an MKV that VLC cannot play is offered for download', async () => {
  await openOnPhoneWithVlc('Film.mkv', 'noise')

  await screen.findByText('This device cannot play this video')

  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen()
})

test('About gives the licence of VLC', async () => {
  renderApp(createTestPhone({ playerSupport: { ...testPlayerSupport, VlcView: () => null } }))

  await tap('Open Settings')
  await tap('About')

  expect(await screen.findByText(/GNU Lesser General Public License/)).toBeOnTheScreen()
})
