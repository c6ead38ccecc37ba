/** Folds a name so that case, spaces, punctuation and "Saint" make no difference to a match. */
export function foldName(name: string): string {
  return name
    .toLowerCase()
    .replace(/\bsaint\b/g, 'st')
    .replace(/&/g, 'and')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns a search over `items`: exact names first, then prefixes, then any other match. */
export function nameSearch<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): (query: string) => T[] {
  const names = items.map((item) => foldName(nameOf(item)));
  return (query) => {
    const wanted = foldName(query);
    const tiers: T[][] = [[], [], []];
    names.forEach((name, index) => {
      const at = name.indexOf(wanted);
      if (at >= 0) tiers[at > 0 ? 2 : name === wanted ? 0 : 1].push(items[index]);
    });
    return tiers.flat();
  };
}
