import { spawn } from 'node:child_process'
import { join } from 'node:path'
import { createInterface } from 'node:readline'

import type { ProbeTarget, TunnelTarget } from '@/types/certificates'

import { CLASS_PATH } from './compile'

export type KotlinCore = ReturnType<typeof startKotlinCore>

/** Runs the compiled core in a JVM with a 64 MiB heap. */
export function startKotlinCore(javaOptions: string[] = []) {
  const options = ['-Xmx64m', `-Djdk.net.hosts.file=${join(__dirname, 'hosts')}`, ...javaOptions]
  const java = spawn('java', [...options, '-cp', CLASS_PATH, 'DriverKt'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  const answers = createInterface(java.stdout)[Symbol.asyncIterator]()

  async function call(...words: unknown[]): Promise<string> {
    java.stdin.write(`${words.join(' ')}\n`)
    const answer = await answers.next()
    if (answer.done) throw new Error('The JVM has ended')
    return answer.value
  }

  return {
    probe: async ({ host, port, tls, timeoutMs }: ProbeTarget) =>
      Object.fromEntries(new URLSearchParams(await call('probe', host, port, tls, timeoutMs))),
    ensure: ({ serverId, host, port, sha256 }: TunnelTarget) =>
      call('ensure', serverId, host, port, sha256),
    close: (serverId: string) => call('close', serverId),
    stop: () => {
      java.kill()
    },
  }
}
