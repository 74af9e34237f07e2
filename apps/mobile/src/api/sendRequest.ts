import type { AxiosRequestConfig } from "axios";
import { connectivityObserved } from "@/offline/connectivitySlice";
import { isCurrentAccount, sessionEnded } from "@/session/sessionSlice";
import type { AppThunk } from "@/store/types";
import { createHttpClient, type Account } from "./AccountClient";
import {
  createClientError,
  isConnectionError,
  isSessionError,
  isTransientError,
  toApiError,
  type ApiError,
} from "./apiError";
import { parseResponse } from "./responseSchemas";

type RequestOutcome = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

/**
 * Sends one request as the account, or anonymously, and never throws. Its outcome also updates the
 * connectivity state, and ends the current session when the server no longer accepts it.
 */
export function sendRequest(
  operationId: string,
  config: AxiosRequestConfig,
  account: Account | undefined,
): AppThunk<Promise<RequestOutcome>> {
  return async (dispatch, getState, { clients }) => {
    const serverUrl = account?.serverUrl ?? getState().session.serverUrl;
    const reportConnectivity = (isOnline: boolean) => {
      const { session, connectivity } = getState();
      if (serverUrl === session.serverUrl && isOnline !== connectivity.isOnline) {
        dispatch(connectivityObserved(isOnline));
      }
    };

    const request = encodeBody(config);
    let body: unknown;
    try {
      body = account
        ? await clients.get(account).request(request)
        : (await createHttpClient(serverUrl).request<unknown>(request)).data;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isConnectionError(error)) reportConnectivity(false);
      if (!isTransientError(error)) reportConnectivity(true);
      if (account && isSessionError(error) && isCurrentAccount(getState(), account)) {
        dispatch(sessionEnded({ reason: error.message }));
      }
      return { error };
    }
    const parsed = parseResponse(operationId, body);
    if (!parsed.success) return { error: createClientError("invalid_response") };
    reportConnectivity(true);
    return { data: parsed.data };
  };
}

/** Given an object, axios would drop keys such as "constructor", which a user can type as a name. */
function encodeBody(config: AxiosRequestConfig): AxiosRequestConfig {
  if (config.data === undefined) return config;
  const headers = { ...config.headers, "Content-Type": "application/json" };
  return { ...config, headers, data: JSON.stringify(config.data) };
}
