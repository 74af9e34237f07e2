import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { AccountClients } from "@/api/AccountClients";
import type { rootReducer } from "./rootReducer";

export type RootState = ReturnType<typeof rootReducer>;

export type ThunkExtra = {
  clients: AccountClients;
  /** Holds the queue's running send loop, of which there is at most one. */
  queueSender: { running?: Promise<void> };
};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
