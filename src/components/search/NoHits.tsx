import EmptyState from '@/components/common/EmptyState'

interface Props {
  hasOtherKinds: boolean
  /** False for a search that was stopped or broke off. */
  isComplete: boolean
}

export default function NoHits({ hasOtherKinds, isComplete }: Props) {
  if (!isComplete) {
    const hint = 'The search ended early. Search again to let it finish.'
    return <EmptyState glyph="search" title="Nothing found so far" hint={hint} />
  }
  if (hasOtherKinds) {
    const hint = 'Choose All to see what else was found.'
    return <EmptyState glyph="search" title="Nothing of this kind" hint={hint} />
  }
  const hint = 'Try fewer letters or another folder. Recycle bins are not searched.'
  return <EmptyState glyph="search" title="Nothing found" hint={hint} />
}
