import { createStore, type StoreApi } from 'zustand/vanilla'

interface Question {
  serverName: string
  lastWasWrong: boolean
}

export interface CodePrompt extends Question {
  id: number
  /** Null cancels. The code goes straight to the waiting login and is kept nowhere. */
  answer: (code: string | null) => void
}

/** Logins that are waiting for a one-time code. The first one is on screen. */
export interface CodePrompts {
  store: StoreApi<{ waiting: CodePrompt[] }>
  ask: (question: Question) => Promise<string | null>
}

export function createCodePrompts(): CodePrompts {
  const store = createStore<{ waiting: CodePrompt[] }>()(() => ({ waiting: [] }))
  let lastId = 0

  function ask(question: Question): Promise<string | null> {
    lastId += 1
    const id = lastId
    return new Promise((resolve) => {
      const answer = (code: string | null) => {
        store.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other.id !== id) }))
        resolve(code)
      }
      store.setState(({ waiting }) => ({ waiting: [...waiting, { ...question, id, answer }] }))
    })
  }

  return { store, ask }
}
