import { ALBUM, startMusic } from './startMusic'
import { eventually } from '../../support/eventually'

test('the queue plays on after its folder is renamed', async () => {
  const { core, serverId, music, play, hears } = await startMusic()
  await play('1.mp3')
  await core.files.rename({ serverId, path: ALBUM }, 'Lake')

  music.next()

  await hears('two')
})

test('the playing track is found under its new name when its stream breaks', async () => {
  const { core, serverId, audio, play, hears } = await startMusic()
  await play('1.mp3')
  await core.files.rename({ serverId, path: `${ALBUM}/1.mp3` }, 'First.mp3')

  audio.stall()

  await hears('one')
})

test('a deleted track leaves the queue', async () => {
  const { core, serverId, play, queued } = await startMusic()
  await play('1.mp3')

  await core.files.delete(serverId, [`${ALBUM}/2.mp3`])

  await eventually(() => expect(queued()).toEqual(['1.mp3', '10.mp3']))
})
