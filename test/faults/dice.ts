/** Random choices that repeat exactly for a seed. */
export function createDice(seed: number) {
  let state = seed
  function share() {
    state = (state + 0x9e3779b9) | 0
    const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b)
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35)
    return ((twice ^ (twice >>> 16)) >>> 0) / 2 ** 32
  }
  const below = (limit: number) => Math.floor(share() * limit)
  return {
    below,
    chance: (odds: number) => share() < odds,
    oneOf: <Item>(items: readonly Item[]) => items[below(items.length)],
  }
}
