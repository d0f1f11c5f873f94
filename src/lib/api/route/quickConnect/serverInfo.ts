import * as v from 'valibot'

// Fields and their types vary with the DSM version. An unreadable field only loses its own address.
const text = v.fallback(v.optional(v.string()), undefined)
const names = v.fallback(v.array(v.string()), [])
const port = v.fallback(v.pipe(v.union([v.number(), v.string()]), v.transform(Number)), 0)

const interfaceSchema = v.object({
  ip: text,
  ipv6: v.fallback(v.array(v.object({ address: text })), []),
})

const serverInfoSchema = v.object({
  errno: v.literal(0),
  env: v.optional(v.object({ control_host: text, relay_region: text })),
  server: v.object({
    serverID: v.string(),
    ddns: text,
    fqdn: text,
    external: v.optional(v.object({ ip: text, ipv6: text })),
    interface: v.fallback(v.array(interfaceSchema), []),
  }),
  service: v.object({
    port,
    ext_port: port,
    relay_port: port,
    relay_dualstack: text,
    relay_dn: text,
    relay_ip: text,
  }),
  smartdns: v.nullish(
    v.object({ host: text, external: text, externalv6: text, lan: names, lanv6: names }),
  ),
})

const refusalSchema = v.object({ errno: v.pipe(v.number(), v.notValue(0)), sites: names })
const answerSchema = v.union([serverInfoSchema, refusalSchema])

/** The directory answers with one object, or with an array of them. */
export const replySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.transform((reply) => (Array.isArray(reply) ? reply[0] : reply)),
  answerSchema,
)

export type ServerInfo = v.InferOutput<typeof serverInfoSchema>
export type DirectoryAnswer = v.InferOutput<typeof answerSchema>
