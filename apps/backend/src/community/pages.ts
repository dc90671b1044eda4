export const PAGE_SIZE = 50;

/** Takes the rows of a query that asked for one more than a page. */
export function toPage<Row>(
  fetched: Row[],
  cursorOf: (row: Row) => string,
): { rows: Row[]; nextCursor: string | null } {
  const last = fetched.length > PAGE_SIZE && fetched[PAGE_SIZE - 1];
  return {
    rows: fetched.slice(0, PAGE_SIZE),
    nextCursor: last ? cursorOf(last) : null,
  };
}
