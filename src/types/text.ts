/** Labels of the WHATWG Encoding Standard. */
export type TextEncoding =
  | 'utf-8'
  | 'windows-1250'
  | 'windows-1251'
  | 'windows-1252'
  | 'windows-1253'
  | 'windows-1254'
  | 'windows-1255'
  | 'windows-1256'
  | 'windows-1257'
  | 'windows-1258'
  | 'windows-874'
  | 'gbk'
  | 'big5'
  | 'shift_jis'
  | 'euc-kr'
  | 'utf-16le'

/** A byte-order mark overrules `encoding` and is dropped. Bytes that do not fit become U+FFFD. */
export type DecodeText = (bytes: Uint8Array, encoding: TextEncoding) => Promise<string>

/** A file's text as it is edited, with all that it takes to write the file again. */
export interface Draft {
  /** Its lines end in LF, whatever the file's do. */
  text: string
  lineEnding: '\n' | '\r\n' | '\r'
  hasByteOrderMark: boolean
  /** The size and time of the file that the text came from. */
  baseVersion: string
}
