/** A copy of the set, with the item taken out if it was in and put in if it was not. */
export function toggled<Item>(items: Set<Item>, item: Item): Set<Item> {
  const copy = new Set(items)
  if (copy.has(item)) copy.delete(item)
  else copy.add(item)
  return copy
}
