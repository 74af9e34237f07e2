import axios from "axios";
import type { Me } from "@/api";
import type { TokenStorage } from "@/services/types";
import { startSession } from "@/session";
import { createStore, type AppStore } from "@/store/createStore";
import { restoreState } from "@/store/restoreState";
import { createAdapter, type NetworkCondition } from "../server/createAdapter";
import { InMemoryServer } from "../server/InMemoryServer";

export const testServerUrl = "https://rondel.test";

/** A phone's keychain and network, connected to an in-memory server. Both outlast a restart. */
export class TestPhone {
  network: NetworkCondition = "online";
  readonly secrets = new Map<string, string>();
  readonly tokenStorage: TokenStorage = {
    read: (key) => Promise.resolve(this.secrets.get(key) ?? null),
    write: (key, value) => Promise.resolve(void this.secrets.set(key, value)),
    remove: (key) => Promise.resolve(void this.secrets.delete(key)),
  };

  constructor(readonly server = new InMemoryServer()) {
    axios.defaults.adapter = createAdapter(server, () => this.network);
  }

  /** Starts the app's state from what the phone has stored, without any screen. */
  async startStore(): Promise<AppStore> {
    const store = createStore(this.tokenStorage);
    await store.dispatch(restoreState(testServerUrl));
    return store;
  }

  async startSignedInStore(user: Me): Promise<AppStore> {
    const store = await this.startStore();
    await store.dispatch(startSession(this.server.sessions.start(user)));
    return store;
  }
}
