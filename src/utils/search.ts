/** Returns the items whose name contains `searchText`, ignoring case and the spaces around `searchText`. */
export function searchByName<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const term = searchText.trim().toLowerCase();
  return items.filter(item => item.name.toLowerCase().includes(term));
}
