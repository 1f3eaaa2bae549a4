class HttpError extends Error {
  constructor(readonly status: number) {
    super(`The API responded with status ${status}`);
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof HttpError && error.status === 404;
}

type ApiResult<Data> = Promise<{data?: Data; response: Response}>;

/** Returns the body of a successful response, and throws HttpError for any other. */
export async function getResponseData<Data>(result: ApiResult<Data>): Promise<Data> {
  const {data, response} = await result;
  if (data === undefined) {
    throw new HttpError(response.status);
  }
  return data;
}

/** Returns the items of all pages. It throws if any page fails, so a list is never partial. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => ApiResult<{items: Item[]; nextCursor: string | null}>,
): Promise<Item[]> {
  let page = await getResponseData(fetchPage());
  let items = page.items;
  while (page.nextCursor !== null) {
    page = await getResponseData(fetchPage(page.nextCursor));
    items = items.concat(page.items);
  }
  return items;
}
