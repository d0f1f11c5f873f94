import fc from 'fast-check'

import { connectOwner } from '../support/connectOwner'
import { runJob } from '../support/jobs'
import { PROFILES } from '../support/nas'
import { textsIn } from '../support/nasFiles'

const AWKWARD = [
  ...['2031', 'true', 'null', '["a"]', 'a,b', 'a+b c', '50%#&?.txt', '%41', 'q"x', 'b\\s', 'a '],
  ...['报告', '🎬 night', '\u00e9', 'e\u0301'],
]
// What those would become if they were split, trimmed or decoded once too often.
const MISREADINGS = ['a', 'b', 'A', 'a b c', '50%', 'q']

const anyName = fc
  .string({ unit: fc.constantFrom(...'a1 ,"\\%+&#?=[]文😀\u00e9\u0301'), minLength: 1 })
  .filter((name) => name.trim() !== '')

/** Passes the name through every operation. Each result ends up in a folder of its own. */
async function passThroughEveryOperation(client, root, name) {
  const folder = await client.createFolder(`${root}/moved`, name)
  const item = `${folder}/${name}`
  await runJob(client, 'copy', [`${root}/crowd/${name}`], { destination: `${root}/copied` })
  await runJob(client, 'move', [`${root}/crowd/${name}`], { destination: folder })
  await client.rename(await client.rename(item, 'plain'), name)

  await runJob(client, 'compress', [item])
  const zip = (await client.list(folder)).find((entry) => entry.ext === 'zip')
  await runJob(client, 'extract', [zip.path], { destination: `${root}/extracted` })
  await runJob(client, 'extract', [zip.path], { destination: `${root}/crowd` })
  await runJob(client, 'delete', [`${root}/crowd/${name}`])
}

test.each(PROFILES)(
  'on DSM %s, any name survives every operation and spares its neighbours',
  async (profile) => {
    const { nas, client } = await connectOwner({ profile })
    let runs = 0

    const survives = fc.asyncProperty(anyName, async (name) => {
      runs += 1
      const root = `/docs/${runs}`
      const neighbours = [...AWKWARD, ...MISREADINGS].filter((other) => other !== name)
      for (const folder of ['copied', 'moved', 'extracted'])
        nas.files.makeFolder(`${root}/${folder}`)
      for (const other of neighbours) nas.files.write(`${root}/crowd/${other}`, other)
      nas.files.write(`${root}/crowd/${name}`, 'the item')

      await passThroughEveryOperation(client, root, name)

      expect(textsIn(nas, root)).toEqual({
        ...Object.fromEntries(neighbours.map((other) => [`crowd/${other}`, other])),
        [`copied/${name}`]: 'the item',
        [`moved/${name}/${name}`]: 'the item',
        [`extracted/${name}`]: 'the item',
      })
    })

    await fc.assert(survives, { seed: 2031, numRuns: 35, examples: AWKWARD.map((name) => [name]) })
  },
)
