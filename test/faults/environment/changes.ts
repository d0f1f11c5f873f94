import { toContent } from '../../../dev/nas/files/content'
import { readZip } from '../../../dev/nas/files/zip'
import { ARCHIVE_PASSWORD } from '../../support/secrets'

/**
 * A location, such as `Home/docs/a.txt` or `Work task https://…`, and its content, which is null
 * if nothing is there. Files and tasks, on the servers and on the phone, all take this form.
 */
export type Change = [location: string, content: string | null]

export const FOLDER = 'a folder'

export function describeZip(texts: Record<string, string>): string {
  return `a zip of ${JSON.stringify(Object.entries(texts).sort())}`
}

export async function describeBytes(bytes: Buffer): Promise<string> {
  const text = bytes.toString()
  const members = text.startsWith('PK') && (await readZip(toContent(bytes), ARCHIVE_PASSWORD))
  if (!members) return text
  const texts = members.flatMap(({ path, content }) =>
    content ? [[path, content.read(0, content.size).toString()]] : [],
  )
  return describeZip(Object.fromEntries(texts))
}

export function locationOfTask(serverName: string, link: string): string {
  return `${serverName} task ${link}`
}

export function describeTask(isPaused: boolean, folder: string): string {
  return `a ${isPaused ? 'paused ' : ''}task for ${folder}`
}
