const MAX_BLOCK_LENGTH = 2000
const UP_TO_50_LINES = /^(?:[^\n]*\n){1,50}/
const ENDS_INSIDE_A_CHARACTER = /[\ud800-\udbff]$/

/**
 * A phone takes seconds to lay out a long text, so it is shown as a list of short blocks. Each
 * starts on a new line, and so leaves out the line break that it ends with.
 */
export function splitIntoBlocks(fileText: string): string[] {
  const text = fileText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n')
  const blocks: string[] = []
  let start = 0
  while (start < text.length) {
    const block = cutAtBestPlace(text.slice(start, start + MAX_BLOCK_LENGTH))
    blocks.push(block.replace(/\n$/, ''))
    start += block.length
  }
  return blocks
}

/** After a line if possible, else after a word, and never inside a character. */
function cutAtBestPlace(piece: string): string {
  const wholeLines = UP_TO_50_LINES.exec(piece)
  if (wholeLines) return wholeLines[0]
  if (piece.length < MAX_BLOCK_LENGTH) return piece

  const lastSpace = piece.lastIndexOf(' ')
  if (lastSpace > MAX_BLOCK_LENGTH / 2) return piece.slice(0, lastSpace + 1)
  return ENDS_INSIDE_A_CHARACTER.test(piece) ? piece.slice(0, -1) : piece
}
