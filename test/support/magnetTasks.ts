import { range } from 'es-toolkit'

import type { FakeNas } from '../../dev/fakeNas'

const TRACKERS = range(20)
  .map((index) => `&tr=${encodeURIComponent(`udp://tracker-${index}.example.org:6969/announce`)}`)
  .join('')

/** Each has 20 trackers, which make its link about 1,300 bytes long. */
export function addMagnetTasks(nas: FakeNas, count: number) {
  return range(count).map((index) => {
    const title = `Open film ${index}.mkv`
    const uri = `magnet:?xt=urn:btih:${String(index).padStart(40, '0')}&dn=${encodeURIComponent(title)}${TRACKERS}`
    return nas.downloadStation.add({ type: 'bt', title, uri, size: 2 ** 32, downloaded: 2 ** 30 })
  })
}
