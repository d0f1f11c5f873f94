import * as v from 'valibot'

/** The shape of something stored. Changing the shape takes a new version and a migration. */
export interface Format<Data> {
  version: number
  schema: v.GenericSchema<unknown, Data>
}

export function writeJson<Data>({ version }: Format<Data>, data: Data): string {
  return JSON.stringify({ version, data })
}

/** Returns null for text that is damaged or of another version. */
export function readJson<Data>({ version, schema }: Format<Data>, text: string): Data | null {
  const envelope = v.object({ version: v.literal(version), data: schema })
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelope), text)
  return result.success ? result.output.data : null
}
