import type { ApiError } from "@/api/apiError";
import { baseApi } from "@/api/baseApi";
import type { MaterialChangePage } from "@/api/generated/endpoints";
import { operations } from "@/api/generated/operations";
import { buildRequest } from "@/api/readApi";
import { sendRequest } from "@/api/sendRequest";
import { isCurrentAccount, selectAccount } from "@/session/sessionSlice";
import type { AppDispatch, AppThunk } from "@/store/types";
import { sendWaitingEntries } from "../queue/queueSender";
import { changesReceived, selectCatalogue } from "./materialSlice";

const operationId = "listMaterialChanges";

/** Downloads every change after the stored cursor. Resolves to the error that stopped it, if any. */
export function syncMaterials(): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    while (account && isCurrentAccount(getState(), account)) {
      // A move whose response was lost would count twice: in the server's stock and as waiting.
      await dispatch(sendWaitingEntries());
      const { queue, connectivity } = getState();
      const { cursor } = selectCatalogue(getState());
      const { url, params } = buildRequest(operationId, { cursor });
      const { data, error } = await dispatch(sendRequest(operationId, { url, params }, account));
      if (error) return error;

      // The page is requested again when it may predate a move that was sent meanwhile, and when
      // its response has just shown that the waiting moves can be sent.
      const state = getState();
      const isStale =
        state.queue !== queue || !connectivity.isOnline || selectCatalogue(state).cursor !== cursor;
      if (isStale || !isCurrentAccount(state, account)) continue;
      const page = data as MaterialChangePage;
      dispatch(changesReceived({ serverUrl: account.serverUrl, page, receivedAt: Date.now() }));
      if (!page.hasMore) break;
    }
    return undefined;
  };
}

/** A query without data, so that whatever invalidates the operation's tags synchronises again. */
export const { useSyncMaterialsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    syncMaterials: build.query<null, void>({
      async queryFn(_args, queryApi) {
        const error = await (queryApi.dispatch as AppDispatch)(syncMaterials());
        return error ? { error } : { data: null };
      },
      providesTags: operations[operationId].tags,
    }),
  }),
});
