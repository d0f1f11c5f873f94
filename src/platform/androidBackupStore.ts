import { noop } from 'es-toolkit'
import { File, Paths } from 'expo-file-system'
import * as v from 'valibot'

import type { CloudItems, SyncStore } from '@/types/cloud'

// The backup rules in plugins/withAndroidBackup.ts name this file and no other.
const SNAPSHOT_NAME = 'cloud-backup.json'

// Each record carries its own version. A damaged snapshot reads as empty and is written afresh.
const snapshotSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string())),
  {},
)

/** One file, which Android copies to the user's Google account and restores at install. */
export const androidBackupStore: SyncStore = {
  kind: 'androidBackup',
  readAll,

  async write(items) {
    const snapshot = { ...(await readAll()), ...items }
    // Written aside first, so that a backup never takes half a file.
    const draft = new File(Paths.document, `${SNAPSHOT_NAME}.part`)
    draft.write(JSON.stringify(snapshot))
    await draft.move(snapshotFile(), { overwrite: true })
  },

  withdraw() {
    const file = snapshotFile()
    if (file.exists) file.delete()
  },

  onChange: () => noop,
}

function snapshotFile(): File {
  return new File(Paths.document, SNAPSHOT_NAME)
}

async function readAll(): Promise<CloudItems> {
  const file = snapshotFile()
  return file.exists ? v.parse(snapshotSchema, await file.text()) : {}
}
