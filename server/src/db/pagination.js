const PAGE_SIZE = 50;

/** Loads `{ items, nextCursor }` with `listRows(limit)`. The cursor is the last item's `id`. */
export async function loadPage(listRows) {
  const rows = await listRows(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).id : null };
}
