/** Rows per transaction of an export: few enough that other requests, which get their turn in between, barely wait. */
export const EXPORT_PAGE = 250;

/** Each page of a paged list, read only when the one before it has been taken. */
export async function* pagesOf(readPage) {
  let cursor;
  do {
    const { data, nextCursor } = await readPage({ cursor, limit: EXPORT_PAGE });
    yield data;
    cursor = nextCursor;
  } while (cursor);
}
