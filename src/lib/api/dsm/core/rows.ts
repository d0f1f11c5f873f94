import * as v from 'valibot'

/** A list in a reply, whose rows were judged one by one. */
export interface Rows<Row> {
  rows: Row[]
  /** Nothing destructive may rest on the absence of a row while this is above 0. */
  unreadableCount: number
  /** Every row in its place, with null for an unreadable one. DSM's offsets count those too. */
  withGaps: (Row | null)[]
  /** The field that made the first row unreadable. */
  oddField: string | null
}

/** Takes the place of `v.array`, which would fail a whole list for one odd row. */
export function rowsOf<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, Rows<Row>> {
  function judge(items: unknown[]): Rows<Row> {
    const results = items.map((item) => v.safeParse(rowSchema, item))
    const withGaps = results.map((result) => (result.success ? result.output : null))
    const rows = withGaps.filter((row) => row !== null)
    const issue = results.find((result) => !result.success)?.issues?.[0]
    const oddField = issue ? fieldOf(issue) : null
    return { rows, unreadableCount: items.length - rows.length, withGaps, oddField }
  }
  return v.pipe(v.array(v.unknown()), v.transform(judge))
}

/** Such as `additional.size`. It holds only names from the schema, and nothing from the reply. */
export function fieldOf({ path }: v.BaseIssue<unknown>): string {
  const keys = (path ?? []).flatMap((step) => (step.type === 'object' ? step.key : []))
  return keys.join('.') || 'data'
}
