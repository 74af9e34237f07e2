import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { AccountClients } from "@/api/AccountClients";
import { baseApi } from "@/api/baseApi";
import { startCachePersistence } from "@/offline/cachePersistence";
import { startMaterialPersistence } from "@/offline/materials/materialPersistence";
import type { TokenStorage } from "@/services/types";
import { startSessionPersistence } from "@/session/sessionPersistence";
import { rootReducer } from "./rootReducer";
import type { AppDispatch, RootState, ThunkExtra } from "./types";

export function createStore(tokenStorage: TokenStorage) {
  const extra: ThunkExtra = { clients: new AccountClients(tokenStorage), queueSender: {} };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  startSessionPersistence(listeners.startListening);
  startCachePersistence(listeners.startListening);
  startMaterialPersistence(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state, catalogues included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
