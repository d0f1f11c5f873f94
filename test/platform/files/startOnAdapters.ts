import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'

import { phoneFileServices } from '@/platform/files/phoneFileServices'

import { startTransfers } from '../../stores/transfers/startTransfers'
import { afterTest } from '../../support/cleanup'
import {
  placeFile,
  readFile,
  resetFileSystem,
} from '../../support/doubles/fileSystem/nativeFileSystem'
import { createTestPhone } from '../../support/testPhone'

jest.mock('expo-file-system', () => {
  const { nativeFileSystem } = jest.requireActual(
    '../../support/doubles/fileSystem/nativeFileSystem',
  )
  const modules = jest.requireMock('expo-modules-core')
  jest.spyOn(modules, 'requireNativeModule').mockReturnValueOnce(nativeFileSystem)
  return jest.requireActual('expo-file-system')
})
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => Infinity }))
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../../app.config').default,
}))
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))

/** The real adapters, and the libraries under them. Importing these elsewhere would miss the mocks. */
export const adapters = phoneFileServices
export { takeSharedFiles } from '@/platform/files/takeSharedFiles'
export const libraries = {
  ...jest.requireMock('expo-document-picker'),
  ...jest.requireMock('expo-image-picker'),
  ...jest.requireMock('expo-keep-awake'),
  ...jest.requireMock('expo-network'),
  ...jest.requireMock('expo-sharing'),
}

beforeEach(() => afterTest(resetFileSystem))

export function startOnAdapters() {
  return startTransfers(createTestPhone(adapters))
}

/** iOS hands over a copy in the app's inbox, and Android a content URI. */
export async function pickDocument(name: string, content: string | Buffer, changes = {}) {
  const folder = Platform.OS === 'ios' ? 'file:///app/tmp/Inbox' : 'content://provider/document'
  const uri = placeFile(`${folder}/${encodeURIComponent(name)}`, content)
  const asset = { uri, name, size: Buffer.byteLength(content), lastModified: 1e12, ...changes }
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] })
  const [picked] = await adapters.fileDialogs.pickDocuments({ multiple: true })
  return { picked, originalUri: uri }
}

export function readDownloaded(name: string): Buffer {
  return readFile(`file:///app/documents/Downloads/${encodeURIComponent(name)}`)
}
