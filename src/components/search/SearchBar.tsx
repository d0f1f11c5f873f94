import { useState } from 'react'
import { Keyboard } from 'react-native'

import GlyphButton from '@/components/common/GlyphButton'
import SearchField from '@/components/common/SearchField'
import TopBar from '@/components/common/TopBar'
import { wordsOf } from '@/lib/search/searchText'

interface Props {
  onSearch: (text: string) => void
  onBack: () => void
}

/** It searches on request and not on each key, since a search can make the NAS walk whole disks. */
export default function SearchBar({ onSearch, onBack }: Props) {
  const [text, setText] = useState('')
  const isBlank = wordsOf(text).length === 0

  function submit(): void {
    if (isBlank) return
    Keyboard.dismiss()
    onSearch(text)
  }

  return (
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
        disabled={isBlank}
        onPress={submit}
      />
    </TopBar>
  )
}
