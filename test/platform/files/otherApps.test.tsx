import { Platform } from 'react-native'

import { adapters, libraries } from './startOnAdapters'
import { codedError } from '../../support/doubles/fileSystem/nativePaths'

jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(async () => null),
  isErrorWithCode: (error) => 'code' in error,
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
}))

const { viewDocument } = jest.requireMock('@react-native-documents/viewer')
const { shareAsync } = libraries
const { fileDialogs } = adapters

const PATH = 'cache/scratch/Bill #2.PDF'
const URI = 'file:///app/cache/scratch/Bill%20%232.PDF'

beforeEach(() => jest.clearAllMocks())

test("the system's viewer gets an encoded address and the file's type", async () => {
  await fileDialogs.view(PATH)

  expect(viewDocument.mock.lastCall[0]).toMatchObject({ uri: URI, mimeType: 'application/pdf' })
})

test('a file that no viewer takes goes to the share sheet', async () => {
  viewDocument.mockRejectedValueOnce(codedError('UNABLE_TO_OPEN_FILE_TYPE'))

  await fileDialogs.view(PATH)

  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/pdf' })
})

test('the share sheet is never left to guess a type', async () => {
  await fileDialogs.share('cache/scratch/a#b.unknown')

  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: '*/*' })
})

test('Open in… lists the viewers on Android, and opens the share sheet on iOS', async () => {
  await fileDialogs.openIn(PATH)

  expect(Platform.OS === 'android' ? viewDocument : shareAsync).toHaveBeenCalledTimes(1)
})
