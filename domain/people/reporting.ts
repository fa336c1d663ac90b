/** Each ring of people who, through each other, would be their own manager. */
export function managerLoops<Id>(managerOf: Map<Id, Id | null>): Id[][] {
  const seen = new Set<Id>();
  return [...managerOf.keys()].flatMap((start) => {
    const chain: Id[] = [];
    let id: Id | null = start;
    for (; id !== null && !seen.has(id); id = managerOf.get(id) ?? null) {
      seen.add(id);
      chain.push(id);
    }
    return id !== null && chain.includes(id) ? [chain.slice(chain.indexOf(id))] : [];
  });
}
