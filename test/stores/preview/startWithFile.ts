import { startNas } from '../../support/nas'
import { startCoreWith } from '../../support/startCore'

export async function startWithFile(name: string, content, profile?) {
  const nas = await startNas({ profile })
  nas.files.write(`/docs/${name}`, content)
  const { phone, core, serverId, client } = await startCoreWith(nas)
  const [entry] = await client.list('/docs')
  const source = core.previews.sourceFor(serverId)
  return {
    nas,
    phone,
    core,
    serverId,
    client,
    entry,
    source,
    readText: (encoding?) => core.previews.readText(source, entry, encoding ?? 'utf-8'),
    loadPhoto: () => core.previews.loadPhoto(source, entry),
    downloadCalls: () => nas.callsTo('FileStation.Download', 'download'),
  }
}
