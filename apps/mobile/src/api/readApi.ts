import { baseApi } from "./baseApi";
import { operations } from "./generated/operations";
import type { ListOperationId, Page, ReadOperationId } from "./operationTypes";

const maxPageSize = 500;

/** A GET operation with its path and query parameters. */
export type ReadRequest<Id extends ReadOperationId = ReadOperationId> = {
  operationId: Id;
  args: object | undefined;
  /** Tags of the operation that do not cause a refetch. */
  ignoredTags?: string[];
};

/** Returns the path and the query parameters of an operation. */
export function buildRequest(operationId: keyof typeof operations, args: object = {}) {
  const params: Record<string, unknown> = { ...args };
  const url = operations[operationId].path.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = params[name];
    delete params[name];
    return encodeURIComponent(String(value));
  });
  return { operationId, url, params };
}

function getTags(_result: unknown, _error: unknown, { operationId, ignoredTags }: ReadRequest) {
  const tags: readonly string[] = operations[operationId].tags;
  return tags.filter((tag) => !ignoredTags?.includes(tag));
}

/** Three ways to read any operation: one response, page by page, or every page at once. */
export const readApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    read: build.query<unknown, ReadRequest>({
      query: ({ operationId, args }) => buildRequest(operationId, args),
      providesTags: getTags,
    }),

    readPages: build.infiniteQuery<Page, ReadRequest<ListOperationId>, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { operationId, args }, pageParam }) =>
        buildRequest(operationId, { ...args, cursor: pageParam ?? undefined }),
      providesTags: getTags,
    }),

    readAllPages: build.query<Page, ReadRequest<ListOperationId>>({
      async queryFn({ operationId, args }, _queryApi, _extraOptions, baseQuery) {
        const items: unknown[] = [];
        let cursor: string | undefined;
        do {
          const request = buildRequest(operationId, { ...args, limit: maxPageSize, cursor });
          const { data, error } = await baseQuery(request);
          if (error) return { error };
          const page = data as Page;
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: { items } };
      },
      providesTags: getTags,
    }),
  }),
});
