import type { FileEntry, FileKind } from '@/types/files'

const EXTENSIONS: [FileKind, string][] = [
  ['image', 'jpg jpeg png gif webp heic heif avif bmp tif tiff'],
  ['video', 'mp4 m4v mov mkv webm avi wmv flv ts m2ts mts mpg mpeg 3gp'],
  ['audio', 'mp3 m4a aac flac wav ogg opus aiff wma'],
  // Exactly the formats that File Station can extract.
  ['archive', 'zip gz tar tgz tbz bz2 rar 7z iso'],
  ['text', 'txt md rst log csv tsv nfo srt vtt ass ssa lrc cue m3u'],
  ['text', 'json xml yml yaml toml ini conf cfg cnf config env properties service'],
  ['text', 'sh bash bat ps1 py js php rb sql css html htm'],
  ['document', 'pdf doc docx xls xlsx ppt pptx odt ods odp rtf epub pages numbers key'],
]

const KINDS = new Map(
  EXTENSIONS.flatMap(([kind, list]) => list.split(' ').map((extension) => [extension, kind])),
)

// With or without an ending, as in 'Dockerfile.dev' and '.env.local'.
const TEXT_NAME =
  /^(readme|licen[cs]e|changelog|(docker|container|make|caddy)file|crontab|hosts|\.env)(\.|$)/i
const TEXT_DOTFILE = /^\.(\w+rc|\w+ignore|\w*profile|\w+config|gitattributes|htaccess)$/i

/** In lower case. A leading dot, as in '.profile', starts no extension. */
export function extensionOf(name: string): string {
  const dot = name.lastIndexOf('.')
  return dot > 0 ? name.slice(dot + 1).toLowerCase() : ''
}

export function extensionsOf(kind: FileKind): string[] {
  return [...KINDS.keys()].filter((extension) => KINDS.get(extension) === kind)
}

export function fileKindOf({ isDir, name }: Pick<FileEntry, 'isDir' | 'name'>): FileKind {
  if (isDir) return 'folder'
  // A Mac keeps the attributes of 'x.jpg' in a file named '._x.jpg'.
  if (name.startsWith('._')) return 'other'
  const kind = KINDS.get(extensionOf(name))
  return kind ?? (TEXT_NAME.test(name) || TEXT_DOTFILE.test(name) ? 'text' : 'other')
}
