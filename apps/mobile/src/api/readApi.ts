import { baseApi } from "./baseApi";
import { operations } from "./generated/operations";
import type { ListOperationId, Page, ReadOperationId } from "./operationTypes";

const maxPageSize = 500;

/** A GET operation with its path and query parameters. */
export type ReadRequest<Id extends ReadOperationId = ReadOperationId> = {
  operationId: Id;
  args: object | undefined;
};

export type CompleteListRequest = ReadRequest<ListOperationId> & {
  /** Names the list's revision. While that is unchanged, the stored copy is not downloaded again. */
  revisionOperationId?: "getTemplateCatalogueRevision";
};

type CompleteList = Page & { revision?: string };

export function getCacheKey(endpointName: string, { operationId, args = {} }: ReadRequest): string {
  return `${endpointName}/${operationId}/${JSON.stringify(args, Object.keys(args).sort())}`;
}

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

function getTags(_result: unknown, _error: unknown, { operationId }: ReadRequest) {
  return operations[operationId].tags;
}

function findStoredList(state: unknown, request: CompleteListRequest): CompleteList | undefined {
  const { responseCache } = state as { responseCache: Record<string, { data: CompleteList }> };
  return responseCache[getCacheKey("readAllPages", request)]?.data;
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

    readAllPages: build.query<CompleteList, CompleteListRequest>({
      async queryFn(listRequest, queryApi, _extraOptions, baseQuery) {
        const { operationId, args, revisionOperationId } = listRequest;
        // The revision is read first, so that a change during the download causes another one.
        let revision: string | undefined;
        if (revisionOperationId) {
          const { data, error } = await baseQuery(buildRequest(revisionOperationId));
          if (error) return { error };
          ({ revision } = data as { revision: string });
          const storedList = findStoredList(queryApi.getState(), listRequest);
          if (storedList?.revision === revision) return { data: storedList };
        }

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
        return { data: { items, revision } };
      },
      providesTags: getTags,
    }),
  }),
});
