const LINE_BREAK = '\r\n'
const BLANK_LINE = '\r\n\r\n'

export interface Part {
  name: string
  /** Exactly as sent: DSM decodes nothing in it. */
  filename?: string
  /** Names are in lower case. */
  headers: Record<string, string | undefined>
  bytes: Buffer
}

/** Null for a body that stops before its closing boundary. */
export function parseMultipart(body: Buffer, boundary: string): Part[] | null {
  const opening = `--${boundary}`
  const delimiter = LINE_BREAK + opening
  const start = body.indexOf(opening)
  if (start < 0) return null

  const parts: Part[] = []
  let position = start + opening.length
  while (body.toString('utf8', position, position + 2) !== '--') {
    const end = body.indexOf(delimiter, position)
    if (end < 0) return null
    parts.push(parsePart(body.subarray(position + LINE_BREAK.length, end)))
    position = end + delimiter.length
  }
  return parts
}

function parsePart(part: Buffer): Part {
  const headEnd = part.indexOf(BLANK_LINE)
  const headers: Part['headers'] = {}
  for (const line of part.toString('utf8', 0, headEnd).split(LINE_BREAK)) {
    const [name, ...value] = line.split(':')
    headers[name.toLowerCase()] = value.join(':').trim()
  }
  const disposition = headers['content-disposition'] ?? ''
  return {
    name: /; *name="([^"]*)"/.exec(disposition)?.[1] ?? '',
    filename: /; *filename="([^"]*)"/.exec(disposition)?.[1],
    headers,
    bytes: part.subarray(headEnd + BLANK_LINE.length),
  }
}
