export const MAX_PAGE_SIZE = 200

export interface Page<Row> {
  results: Row[]
  next: string | null
}

export const getNextCursor = (page: Page<unknown>): string | undefined =>
  page.next?.match(/[?&]cursor=([^&]+)/)?.[1]

export const fetchAllPages = async <Row>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>,
): Promise<Row[]> => {
  const rows: Row[] = []
  let cursor: string | undefined
  do {
    const page = await fetchPage(cursor)
    rows.push(...page.results)
    cursor = getNextCursor(page)
  } while (cursor)
  return rows
}
