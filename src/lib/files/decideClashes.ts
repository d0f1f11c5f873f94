import type { AskAboutClash, ClashAnswer, NameClash, NameClashChoice } from '@/types/clashes'

/** Resolves to one choice for each clash, in order, or to null if the user cancels at any point. */
export async function decideClashes(
  clashes: NameClash[],
  choices: NameClashChoice[],
  ask: AskAboutClash,
): Promise<NameClashChoice[] | null> {
  const decided: NameClashChoice[] = []
  let answer: ClashAnswer | undefined
  for (const { existing, incoming } of clashes) {
    const othersLeft = clashes.length - decided.length - 1
    if (!answer?.appliesToAll) answer = await ask({ existing, incoming, choices, othersLeft })
    if (!answer) return null
    decided.push(answer.choice)
  }
  return decided
}
