import type { FileEntry, FileKind } from '@/types/files'

const EXTENSIONS: [FileKind, string][] = [
  ['image', 'jpg jpeg png gif webp heic heif avif bmp tif tiff'],
  ['video', 'mp4 m4v mov mkv webm avi wmv flv ts m2ts mts mpg mpeg 3gp'],
  ['audio', 'mp3 m4a aac flac wav ogg opus aiff wma'],
  // Exactly the formats that File Station can extract.
  ['archive', 'zip gz tar tgz tbz bz2 rar 7z iso'],
  ['text', 'txt md log csv tsv json xml yml yaml toml ini conf cfg srt vtt nfo sh py js css html'],
  ['document', 'pdf doc docx xls xlsx ppt pptx odt ods odp rtf epub pages numbers key'],
]

const KINDS = new Map(
  EXTENSIONS.flatMap(([kind, list]) => list.split(' ').map((extension) => [extension, kind])),
)

/** In lower case. A leading dot, as in '.profile', starts no extension. */
export function extensionOf(name: string): string {
  const dot = name.lastIndexOf('.')
  return dot > 0 ? name.slice(dot + 1).toLowerCase() : ''
}

export function fileKindOf({ isDir, ext }: Pick<FileEntry, 'isDir' | 'ext'>): FileKind {
  return isDir ? 'folder' : (KINDS.get(ext) ?? 'other')
}
