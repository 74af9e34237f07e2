import type { AccountClient } from "@/api/AccountClient";
import { baseApi } from "@/api/baseApi";
import type { Session } from "@/api/generated/endpoints";
import { selectWaitingEntriesOf } from "@/offline/queue/queueSlice";
import { resumeEntriesOf } from "@/offline/queue/queueThunks";
import type { AppThunk } from "@/store/types";
import { selectAccount, sessionEnded, sessionStarted } from "./sessionSlice";

/** Enters the app with the answer of a sign-in, registration or accepted invitation. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clients }) => {
    const account = { serverUrl: getState().session.serverUrl, userId: session.user.id };
    await clients.get(account).startSession(session);
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionStarted(session.user));
    await dispatch(resumeEntriesOf(account));
  };
}

/** Signs out. While entries are waiting, the queue keeps the tokens and ends the session later. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clients }) => {
    const account = selectAccount(getState());
    dispatch(sessionEnded({}));
    dispatch(baseApi.util.resetApiState());
    if (account && selectWaitingEntriesOf(getState(), account).length === 0) {
      await clients.get(account).endSession();
    }
  };
}

/** Returns the client of the signed-in account, for transfers that bypass the generated endpoints. */
export function getCurrentClient(): AppThunk<AccountClient> {
  return (_dispatch, getState, { clients }) => {
    const account = selectAccount(getState());
    if (!account) throw new Error("getCurrentClient was called without a session");
    return clients.get(account);
  };
}
