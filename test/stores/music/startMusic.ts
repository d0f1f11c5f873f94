import { audioFile } from '../../support/doubles/audioPlayer'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { startCoreWith } from '../../support/startCore'

export const ALBUM = '/docs/Album'

/** The app without screens, and an album whose tracks sound like "one", "two" and "ten". */
export async function startMusic() {
  const nas = await startNas()
  nas.files.write(`${ALBUM}/1.mp3`, audioFile('one'))
  nas.files.write(`${ALBUM}/2.mp3`, audioFile('two'))
  nas.files.write(`${ALBUM}/10.mp3`, audioFile('ten'))
  const { phone, core, serverId, client } = await startCoreWith(nas)
  const { music } = core
  const queued = () => music.queue.getState()?.tracks.map(({ name }) => name)
  const hears = (sound: string | null) => eventually(() => expect(phone.audio.heard()).toBe(sound))

  /** Resolves once something plays and the folder is queued. */
  async function play(name: string) {
    const [entry] = await client.lookUp([`${ALBUM}/${name}`])
    music.playFolder(core.previews.sourceFor(serverId), entry!)
    await eventually(() => expect(phone.audio.heard()).not.toBeNull())
    await eventually(() => expect(queued()).not.toHaveLength(1))
  }

  return { nas, phone, core, serverId, music, audio: phone.audio, queued, hears, play }
}
