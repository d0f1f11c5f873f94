import type { LocalFiles, LocalPath } from '@/types/localFiles'

/** This many bytes of a file's start are enough to recognise a DSM error or a web page. */
export const OPENING_BYTES = 256

const ERROR_PAGE = /^\s*(<!doctype html|<html|\{.*"success"\s*:\s*false)/is

const ZIP_END_SIGNATURE = 0x06054b50
const ZIP_END_BYTES = 22
const ZIP_MAX_COMMENT_BYTES = 0xffff

export function readsLikeErrorPage(opening: string): boolean {
  return ERROR_PAGE.test(opening)
}

export async function opensLikeErrorPage(files: LocalFiles, path: LocalPath): Promise<boolean> {
  const length = Math.min(files.sizeOf(path) ?? 0, OPENING_BYTES)
  if (length === 0) return false
  return readsLikeErrorPage(new TextDecoder().decode(await files.readBytes(path, 0, length)))
}

/** A whole zip closes with its end record, whose last field is the length of a final comment. */
export async function hasZipEnd(files: LocalFiles, path: LocalPath): Promise<boolean> {
  const size = files.sizeOf(path) ?? 0
  if (size < ZIP_END_BYTES) return false
  const length = Math.min(size, ZIP_END_BYTES + ZIP_MAX_COMMENT_BYTES)
  const bytes = await files.readBytes(path, size - length, length)
  const tail = new DataView(bytes.buffer, bytes.byteOffset, length)

  for (let end = length; end >= ZIP_END_BYTES; end -= 1) {
    const hasSignature = tail.getUint32(end - ZIP_END_BYTES, true) === ZIP_END_SIGNATURE
    if (hasSignature && tail.getUint16(end - 2, true) === length - end) return true
  }
  return false
}
