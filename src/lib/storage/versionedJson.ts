import { attempt } from 'es-toolkit'
import * as v from 'valibot'

/** A pure function from one version's data to the next's. It throws for data that is damaged. */
export type Migration = (data: unknown) => unknown

/** The shape of something stored. Changing the shape takes a new version and a migration. */
export interface Format<Data> {
  version: number
  schema: v.GenericSchema<unknown, Data>
  /** By the version that each one starts from. */
  migrations?: Record<number, Migration | undefined>
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
)

export function writeJson<Data>({ version }: Format<Data>, data: Data): string {
  return JSON.stringify({ version, data })
}

/** Migrates text of an older version. Returns null for text that is damaged or of a newer one. */
export function readJson<Data>(format: Format<Data>, text: string): Data | null {
  const [, data] = attempt(() => v.parse(format.schema, migrate(format, text)))
  return data
}

function migrate(format: Format<unknown>, text: string): unknown {
  let { version, data } = v.parse(envelopeSchema, text)
  while (version !== format.version) {
    const migration = format.migrations?.[version]
    if (!migration) throw new Error(`No migration starts from version ${version}`)
    data = migration(data)
    version += 1
  }
  return data
}
