import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

interface Photo {
  content: Buffer
  thumbnail: Buffer
}

const MEDIA_FOLDER = path.join(__dirname, 'media')

export function readMedia(name: string): Buffer {
  return readFileSync(path.join(MEDIA_FOLDER, name))
}

export function readPhotos(): Photo[] {
  return readdirSync(path.join(MEDIA_FOLDER, 'photos')).map((name) => ({
    content: readMedia(`photos/${name}`),
    thumbnail: readMedia(`thumbnails/${name}`),
  }))
}
