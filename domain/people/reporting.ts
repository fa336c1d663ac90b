/** People who, through each other, would be their own manager; null when there are none. */
export function managerLoop<Id>(managerOf: Map<Id, Id | null>): Id[] | null {
  const cleared = new Set<Id>();
  for (const start of managerOf.keys()) {
    const chain = new Set<Id>();
    for (let id: Id | null = start; id !== null && !cleared.has(id); id = managerOf.get(id) ?? null) {
      if (chain.has(id)) return [...chain].slice([...chain].indexOf(id));
      chain.add(id);
    }
    for (const id of chain) cleared.add(id);
  }
  return null;
}
