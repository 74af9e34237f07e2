import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { isAccessError, toApiError } from "@/api/apiError";
import { getCacheKey, readApi, type ReadRequest } from "@/api/readApi";
import { sessionEnded, sessionStarted } from "@/session/sessionSlice";

const maxEntryCount = 150;

export type CachedResponse = {
  operationId: string;
  data: unknown;
  fetchedAt: number;
  /** A complete list is an offline catalogue, and is evicted last. */
  isComplete: boolean;
};

/**
 * The last answer to each read, by cache key. It is apart from RTK Query's cache, which drops an
 * entry when it is invalidated while no screen shows it.
 */
type ResponseCache = Record<string, CachedResponse>;

const initialState: ResponseCache = {};
const { read, readPages, readAllPages } = readApi.endpoints;

type FulfilledMeta = {
  arg: { endpointName: string; originalArgs: ReadRequest };
  fulfilledTimeStamp: number;
};

function storeResponse(
  cache: ResponseCache,
  { arg, fulfilledTimeStamp }: FulfilledMeta,
  data: unknown,
) {
  const { operationId, args } = arg.originalArgs;
  const isSearch = args && "query" in args && args.query;
  if (isSearch) return;
  cache[getCacheKey(arg.endpointName, arg.originalArgs)] = {
    operationId,
    data,
    fetchedAt: fulfilledTimeStamp,
    isComplete: arg.endpointName === readAllPages.name,
  };
  if (Object.keys(cache).length <= maxEntryCount) return;
  const [evicted] = Object.entries(cache).sort(
    ([, a], [, b]) => Number(a.isComplete) - Number(b.isComplete) || a.fetchedAt - b.fetchedAt,
  );
  if (evicted) delete cache[evicted[0]];
}

export const responseCacheSlice = createSlice({
  name: "responseCache",
  initialState,
  reducers: {
    responsesRestored: (_state, action: PayloadAction<ResponseCache>) => action.payload,
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isAnyOf(read.matchFulfilled, readAllPages.matchFulfilled), (cache, action) => {
        storeResponse(cache, action.meta, action.payload);
      })
      .addMatcher(readPages.matchFulfilled, (cache, action) => {
        storeResponse(cache, action.meta, action.payload.pages[0]);
      })
      .addMatcher(read.matchRejected, (cache, { meta, payload }) => {
        if (isAccessError(toApiError(payload))) {
          delete cache[getCacheKey(read.name, meta.arg.originalArgs)];
        }
      })
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
});

export const { responsesRestored } = responseCacheSlice.actions;
