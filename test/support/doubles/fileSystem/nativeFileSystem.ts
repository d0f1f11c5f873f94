import fs from 'node:fs'
import { dirname } from 'node:path'

import { Platform } from 'react-native'

import { DISK, NativeDirectory, NativeFile, realPathOf } from './nativePaths'
import { AndroidDownloadTask, IosDownloadTask, NativeUploadTask, sessionTypes } from './nativeTasks'

/** The Kotlin and Swift half of expo-file-system. The library's own JavaScript runs on top. */
export const nativeFileSystem = {
  cacheDirectory: 'file:///app/cache/',
  documentDirectory: 'file:///app/documents/',
  FileSystemDirectory: NativeDirectory,
  FileSystemFile: NativeFile,
  FileSystemUploadTask: NativeUploadTask,
  FileSystemDownloadTask: Platform.OS === 'ios' ? IosDownloadTask : AndroidDownloadTask,
  pickDirectoryAsync: jest.fn(),
}

/** Puts a file on the disk behind the app's back, and gives its URI. */
export function placeFile(uri: string, content: string | Buffer): string {
  fs.mkdirSync(dirname(realPathOf(uri)), { recursive: true })
  fs.writeFileSync(realPathOf(uri), content)
  return uri
}

export function readFile(uri: string): Buffer {
  return fs.readFileSync(realPathOf(uri))
}

export function resetFileSystem(): void {
  fs.rmSync(DISK, { recursive: true, force: true })
  sessionTypes.length = 0
}
