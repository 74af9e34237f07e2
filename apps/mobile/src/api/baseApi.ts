import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { selectAccount, type SessionState } from "@/session/sessionSlice";
import type { AppDispatch } from "@/store/types";
import type { ApiError } from "./apiError";
import { sendRequest } from "./sendRequest";
import { operationTimeoutsMs } from "./timeouts";

type BaseQueryArgs = {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  /** Names the response schema when the endpoint serves several operations. */
  operationId?: string;
};

const baseQuery: BaseQueryFn<BaseQueryArgs, unknown, ApiError> = (args, queryApi) => {
  const { url, method, params, body, operationId = queryApi.endpoint } = args;
  const account = selectAccount(queryApi.getState() as { session: SessionState });
  const dispatch = queryApi.dispatch as AppDispatch;
  const config = { url, method, params, data: body, timeout: operationTimeoutsMs[operationId] };
  return dispatch(sendRequest(operationId, config, account));
};

/** The generated endpoints are injected into this API. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: [] as string[],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
