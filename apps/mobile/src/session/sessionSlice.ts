import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Account } from "@/api/AccountClient";
import type { Me } from "@/api/generated/endpoints";

export type SessionState = {
  /** Empty until a server has been chosen. */
  serverUrl: string;
  user?: Me;
  /** Why the server ended the last session. Sign-in shows it. */
  endReason?: string;
};

const initialState: SessionState = { serverUrl: "" };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored: (_state, action: PayloadAction<SessionState>) => action.payload,
    serverChosen: (_state, action: PayloadAction<string>) => ({ serverUrl: action.payload }),
    sessionStarted: ({ serverUrl }, action: PayloadAction<Me>) => ({
      serverUrl,
      user: action.payload,
    }),
    userRefreshed(state, action: PayloadAction<Me>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
    sessionEnded: ({ serverUrl }, action: PayloadAction<{ reason?: string }>) => ({
      serverUrl,
      endReason: action.payload.reason,
    }),
  },
});

export const { sessionRestored, serverChosen, sessionStarted, userRefreshed, sessionEnded } =
  sessionSlice.actions;

export function selectAccount({ session }: { session: SessionState }): Account | undefined {
  return session.user && { serverUrl: session.serverUrl, userId: session.user.id };
}

export function isCurrentAccount({ session }: { session: SessionState }, account: Account) {
  return session.serverUrl === account.serverUrl && session.user?.id === account.userId;
}
