import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'

import GlyphButton from '@/components/common/GlyphButton'
import SearchField from '@/components/common/SearchField'
import TopBar from '@/components/common/TopBar'
import { hasCriterion } from '@/lib/search/searchFilters'
import type { Searcher } from '@/stores/search/createSearcher'
import type { SearchFilters } from '@/types/search'

import FilterBar from './FilterBar'

interface Props {
  folderPath: string
  searcher: Searcher
  onBack: () => void
}

/** It searches on request and not on each key, since a search can make the NAS walk whole disks. */
export default function SearchBar({ folderPath, searcher, onBack }: Props) {
  const [text, setText] = useState('')
  const filters = useStore(searcher.store, (state) => state.filters)
  const canSearch = hasCriterion(text, filters)

  function submit(): void {
    if (!canSearch) return
    Keyboard.dismiss()
    searcher.start(text)
  }

  function filter(change: Partial<SearchFilters>): void {
    if (hasCriterion(text, { ...filters, ...change })) Keyboard.dismiss()
    searcher.filter(change, text)
  }

  return (
    <>
      <TopBar
        title={
          <SearchField label="Search by name" text={text} onChange={setText} onSubmit={submit} />
        }
        onBack={onBack}
      >
        <GlyphButton
          glyph="search"
          label="Start search"
          tone="accent"
          disabled={!canSearch}
          onPress={submit}
        />
      </TopBar>
      <FilterBar folderPath={folderPath} filters={filters} onChange={filter} />
    </>
  )
}
