import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { basename, join } from 'node:path'

import { noop } from 'es-toolkit'
import { Platform } from 'react-native'

import { createEmitter } from '@/lib/emitter'
import type { HttpTarget } from '@/types/http'

import { DISK, type NativeFile, realPathOf } from './nativePaths'
import { createRequestOpener } from '../../../../dev/node/nodeHttp'
import { postFile, streamDown, streamUp } from '../../files/nodeFileTransport'

interface Options {
  headers: Record<string, string>
  sessionType?: string
  uploadType?: number
  fieldName?: string
  mimeType?: string
  parameters?: Record<string, string>
}

const MULTIPART = 1
const openRequest = createRequestOpener()

/** The iOS session that each task asked for. */
export const sessionTypes: string[] = []

class NativeTask {
  protected connection = new AbortController()
  protected progress = createEmitter<object>()

  addListener(_event: 'progress', listener: (progress: object) => void) {
    return { remove: this.progress.subscribe(listener) }
  }

  cancel() {
    this.connection.abort()
  }

  protected fetchInto(file: string, offset: number, target: HttpTarget) {
    const onProgress = (bytesWritten: number) => this.progress.emit({ bytesWritten })
    return streamDown(openRequest, file, offset, {
      target,
      signal: this.connection.signal,
      onProgress,
    })
  }
}

export class NativeUploadTask extends NativeTask {
  async start(url: string, file: NativeFile, options: Options) {
    sessionTypes.push(options.sessionType ?? 'background')
    const form = {
      target: { url, headers: options.headers },
      // Both phones default to the file's name, whatever the library's types say.
      fieldName: options.fieldName ?? basename(file.uri),
      fields: options.parameters ?? {},
      signal: this.connection.signal,
      onProgress: (bytesSent: number) => this.progress.emit({ bytesSent }),
    }
    const path = realPathOf(file.uri)
    if (options.uploadType !== MULTIPART) return postFile(openRequest, path, form)
    if (Platform.OS === 'ios') throw new Error("iOS's own form would send the name decomposed")
    if (!options.mimeType && basename(path).includes('#')) {
      throw new Error('StringIndexOutOfBoundsException in guessContentTypeFromName')
    }
    return streamUp(openRequest, path, form)
  }
}

/** It writes straight into the destination, and its resume data is an offset. */
export class AndroidDownloadTask extends NativeTask {
  start(url: string, to: NativeFile, options: Options) {
    return this.resume(url, to, '0', options)
  }

  async resume(url: string, to: NativeFile, resumeData: string, { headers }: Options) {
    try {
      await this.fetchInto(realPathOf(to.uri), Number(resumeData), { url, headers })
      return to.uri
    } catch (error) {
      // A cancel between two reads leaves the promise unsettled.
      return this.connection.signal.aborted ? new Promise(noop) : Promise.reject(error)
    }
  }
}

/** It keeps its bytes elsewhere until the end, and its resume data holds the first request. */
export class IosDownloadTask extends NativeTask {
  private resumeData = ''
  private isPausing = false

  start(url: string, to: NativeFile, options: Options) {
    const state = { target: { url, headers: options.headers }, file: join(DISK, randomUUID()) }
    return this.resume(url, to, JSON.stringify(state), options)
  }

  async resume(_url: string, to: NativeFile, resumeData: string, { sessionType }: Options) {
    const { target, file } = JSON.parse(resumeData)
    this.resumeData = resumeData
    sessionTypes.push(sessionType ?? 'background')
    try {
      await this.fetchInto(file, fs.statSync(file, { throwIfNoEntry: false })?.size ?? 0, target)
    } catch (error) {
      if (this.isPausing) return null
      fs.rmSync(file, { force: true })
      throw error
    }
    fs.mkdirSync(join(realPathOf(to.uri), '..'), { recursive: true })
    fs.renameSync(file, realPathOf(to.uri))
    return to.uri
  }

  async pause() {
    this.isPausing = true
    this.connection.abort()
    return { resumeData: this.resumeData }
  }
}
