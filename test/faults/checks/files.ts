import { type Check, quote, duplicatesIn } from './check'

/** Every file has unique content, so one that has only moved is still found. */
export const findLostFiles: Check = ({ log, onServers }) => {
  const surviving = new Set(onServers.values())
  return [...log.seeded]
    .filter(([location, content]) => !surviving.has(content) && !log.allowedLosses.has(location))
    .map(([location]) => `Lost file: ${location}`)
}

export const findWrongDownloads: Check = ({ log, onPhone }) => [
  ...[...onPhone]
    .filter(([, content]) => !log.requestedDownloads.has(content))
    .map(([location, content]) => `Wrong download: ${location} holds ${quote(content)}`),
  ...duplicatesIn([...onPhone.values()]).map(
    (content) => `Done twice: download of ${quote(content)}`,
  ),
]
