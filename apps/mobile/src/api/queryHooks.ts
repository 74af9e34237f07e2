import { skipToken, type SkipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { useAppSelector } from "@/store/hooks";
import { isAccessError, toApiError, type ApiError } from "./apiError";
import type {
  ArgsOf,
  ItemOf,
  ListOperationId,
  Page,
  ReadOperationId,
  ResponseOf,
} from "./operationTypes";
import { getCacheKey, readApi, type CompleteListRequest, type ReadRequest } from "./readApi";

/** With neither data nor error, the query is loading. With both, data is the last known answer. */
export type Query<Data> = {
  data: Data | undefined;
  error: ApiError | undefined;
  /** When data was received, in epoch milliseconds. */
  fetchedAt: number | undefined;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

export type ListQuery<Item> = Query<Item[]> & {
  hasNextPage: boolean;
  fetchNextPage: () => void;
};

type LiveResult = {
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Reads one response. The phone's stored copy is returned until the server has answered. */
export function useApiQuery<Id extends ReadOperationId>(
  operationId: Id,
  args: ArgsOf<Id> | SkipToken,
): Query<ResponseOf<Id>> {
  const request = createRequest(operationId, args);
  const result = readApi.useReadQuery(request);
  const query = useStoredFallback("read", request, result, result.currentData);
  return query as Query<ResponseOf<Id>>;
}

/** Reads a list page by page. The phone stores its first page. */
export function usePagedList<Id extends ListOperationId>(
  operationId: Id,
  args: ArgsOf<Id> | SkipToken,
): ListQuery<ItemOf<Id>> {
  const request = createRequest(operationId, args);
  const result = readApi.useReadPagesInfiniteQuery(request);
  const pages = result.currentData?.pages;
  const mergedPage = useMemo(
    () => pages && { items: pages.flatMap((page) => page.items) },
    [pages],
  );
  const query = useStoredFallback("readPages", request, result, mergedPage);
  return {
    ...query,
    data: (query.data as Page<ItemOf<Id>> | undefined)?.items,
    hasNextPage: result.hasNextPage,
    fetchNextPage: () => {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}

/** Reads every page of a list. The phone stores all of it and evicts it last. */
export function useCompleteList<Id extends ListOperationId>(
  operationId: Id,
  args: ArgsOf<Id> | SkipToken,
  options?: Pick<CompleteListRequest, "revisionOperationId">,
): Query<ItemOf<Id>[]> {
  const request = createRequest(operationId, args);
  const result = readApi.useReadAllPagesQuery(
    request === skipToken ? request : { ...request, ...options },
  );
  const query = useStoredFallback("readAllPages", request, result, result.currentData);
  return { ...query, data: (query.data as Page<ItemOf<Id>> | undefined)?.items };
}

function createRequest<Id extends ReadOperationId>(
  operationId: Id,
  args: unknown,
): ReadRequest<Id> | SkipToken {
  return args === skipToken ? skipToken : { operationId, args: args as object | undefined };
}

function useStoredFallback(
  endpointName: string,
  request: ReadRequest | SkipToken,
  result: LiveResult,
  liveData: unknown,
): Query<unknown> {
  const cacheKey = request === skipToken ? undefined : getCacheKey(endpointName, request);
  const stored = useAppSelector((state) =>
    cacheKey && liveData === undefined ? state.responseCache[cacheKey] : undefined,
  );
  const error = result.error ? toApiError(result.error) : undefined;
  const hasLostAccess = error !== undefined && isAccessError(error);
  return {
    data: hasLostAccess ? undefined : (liveData ?? stored?.data),
    error,
    fetchedAt: stored?.fetchedAt ?? result.fulfilledTimeStamp,
    isFetching: result.isFetching,
    async refetch() {
      try {
        await result.refetch();
      } catch {
        // RTK Query throws only for a skipped or unmounted query, which has nothing to refresh.
      }
    },
  };
}
