import { capitalize } from 'es-toolkit'

import { describeCount } from '@/lib/format'
import type { Disk } from '@/types/status'

import FactRow from './FactRow'

interface Props {
  disks: Disk[]
}

/** Names each failing disk, and counts the rest. */
export default function DiskReport({ disks }: Props) {
  const healthy = disks.filter(({ warning }) => warning === null)
  return (
    <>
      {disks.map(
        ({ name, warning }, index) =>
          warning !== null && (
            <FactRow
              key={index}
              glyph="warning"
              name={name}
              value={capitalize(warning)}
              tone="error"
            />
          ),
      )}
      {healthy.length > 0 && (
        <FactRow
          glyph="done"
          name={describeCount(healthy.length, 'drive')}
          value="Healthy"
          tone="ok"
        />
      )}
    </>
  )
}
