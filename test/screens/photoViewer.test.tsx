import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'

import FolderScreen from '@/screens/FolderScreen'

import { tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

const nameAt = (index: number) => `${String(index + 1).padStart(4, '0')}.jpg`

async function startWithPhotos(count: number) {
  const nas = await startNas()
  range(count).forEach((index) => nas.files.write(`/photo/${nameAt(index)}`, 'pixels'))
  return nas
}

async function deleteShownPhoto() {
  await tap('Delete')
  await screen.findByRole('button', { name: 'Cancel' })
  await tap(/^Delete/)
}

const mountedPhotos = () =>
  screen.queryAllByTestId('photo').map(({ props }) => props.accessibilityLabel)

describe('the photo viewer', () => {
  test('moves to the next photo, past files of other kinds', async () => {
    const nas = await startWithPhotos(2)
    nas.files.write('/photo/0001.txt', 'A caption')
    await openFolder(nas, '/photo')
    await tap('0001.jpg')

    await tap('Next photo')

    expect(await screen.findByRole('heading', { name: '0002.jpg' })).toBeOnTheScreen()
  })

  test('preloads only the two neighbours in a folder of 5,000', async () => {
    await openFolder(await startWithPhotos(5000), '/photo')
    await tap('0004.jpg')

    await tap('Next photo')

    await waitFor(() => expect(mountedPhotos()).toEqual(['0004.jpg', '0005.jpg', '0006.jpg']))
  })

  test('pages on until it has found the next photo', async () => {
    const nas = await startWithPhotos(1)
    nas.files.fill('/photo', 700)
    nas.files.write('/photo/last.jpg', 'pixels')
    await openFolder(nas, '/photo')
    await tap('0001.jpg')

    await tap('Next photo')

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
  })

  test('counts all the photos of a folder of several pages', async () => {
    await openFolder(await startWithPhotos(700), '/photo')

    await tap('0002.jpg')

    expect(await screen.findByText('2 of 700')).toBeOnTheScreen()
  })

  test('shows the next photo with no further wait for the network', async () => {
    const nas = await startWithPhotos(2)
    await openFolder(nas, '/photo')
    await tap('0001.jpg')
    await waitFor(() => expect(mountedPhotos()).toHaveLength(2))
    nas.setReachability('dropping')

    await tap('Next photo')

    await screen.findByText('2 of 2')
    expect(mountedPhotos()).toContain('0002.jpg')
  })

  test('finds the neighbours of a photo whose folder is not loaded, such as a search result', async () => {
    const { serverId } = await openFolder(await startWithPhotos(700))
    const entry = { path: '/photo/0650.jpg', name: '0650.jpg', ext: 'jpg', size: 6, mtime: 0 }
    const { navigation } = screen.UNSAFE_getByType(FolderScreen).props

    act(() => navigation.navigate('Preview', { serverId, entry }))

    await waitFor(() => expect(mountedPhotos()).toEqual(['0649.jpg', '0650.jpg', '0651.jpg']))
  })

  test('follows the order in which the folder is sorted', async () => {
    const nas = await startWithPhotos(3)
    nas.files.write('/photo/0002.jpg', 'far more pixels')
    await openFolder(nas, '/photo')
    await tap('View and sort')
    await tap('Size', 'radio')
    await tap('Done')

    await tap('0002.jpg')

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen()
  })

  test('shows the thumbnail while the picture loads', async () => {
    const nas = await startWithPhotos(1)
    nas.inject({ api: 'FileStation.Download' }, { kind: 'holdReply' })
    await openFolder(nas, '/photo')

    await tap('0001.jpg')

    await waitFor(() => expect(screen.getByTestId('photo-thumbnail').props.source).toHaveLength(1))
  })

  test('closes when a long fetch is cancelled', async () => {
    const nas = await startWithPhotos(1)
    nas.inject({ api: 'FileStation.Download' }, { kind: 'holdReply' })
    await openFolder(nas, '/photo')
    await tap('0001.jpg')

    await tap('Cancel')

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: '0001.jpg' })).not.toBeOnTheScreen(),
    )
  })

  test('shares the photo that shows', async () => {
    const { phone } = await openFolder(await startWithPhotos(2), '/photo')
    await tap('0001.jpg')
    await tap('Next photo')
    await screen.findByText('2 of 2')

    await tap('Share')

    await waitFor(() =>
      expect(phone.files.shared).toEqual([{ name: '0002.jpg', content: 'pixels' }]),
    )
  })

  test('moves on to the next photo after Delete', async () => {
    await openFolder(await startWithPhotos(3), '/photo')
    await tap('0002.jpg')

    await deleteShownPhoto()

    await screen.findByText('2 of 2')
    expect(screen.getByRole('heading', { name: '0003.jpg' })).toBeOnTheScreen()
  })

  test('closes after its only photo is deleted', async () => {
    await openFolder(await startWithPhotos(1), '/photo')
    await tap('0001.jpg')

    await deleteShownPhoto()

    expect(await screen.findByText('This folder is empty')).toBeOnTheScreen()
  })

  test('says so when the phone cannot decode the picture', async () => {
    await openFolder(await startWithPhotos(1), '/photo')
    await tap('0001.jpg')

    fireEvent(await screen.findByTestId('photo'), 'error', { nativeEvent: { error: 'Bad data' } })

    expect(await screen.findByText('This device cannot show this picture')).toBeOnTheScreen()
  })

  test('says when the account may not read the photo', async () => {
    const nas = await startWithPhotos(1)
    await openFolder(nas, '/photo')
    await screen.findByText('0001.jpg')
    nas.files.setAccess('/photo/0001.jpg', 'none')

    await tap('0001.jpg')

    expect(await screen.findByText(/not be allowed/)).toBeOnTheScreen()
  })

  test('loads the photo after Try again when the NAS is back', async () => {
    const nas = await startWithPhotos(1)
    await openFolder(nas, '/photo')
    await screen.findByText('0001.jpg')
    nas.setReachability('dropping')
    await tap('0001.jpg')
    await screen.findByText('Could not load this photo')
    nas.setReachability('up')

    await tap('Try again')

    await waitFor(() => expect(mountedPhotos()).toEqual(['0001.jpg']))
  })
})
