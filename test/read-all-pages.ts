/** Follows a paged method as the screens do: until a page is shorter than `pageSize`. */
export async function readAllPages<Item>(pageSize: number, loadPage: (after?: Item) => Promise<Item[]>) {
  const items: Item[] = [];
  for (;;) {
    const page = await loadPage(items.at(-1));
    items.push(...page);
    if (page.length < pageSize) return items;
  }
}
