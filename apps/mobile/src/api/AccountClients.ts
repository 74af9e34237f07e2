import type { TokenStorage } from "@/services/types";
import { AccountClient, getAccountKey, type Account } from "./AccountClient";

/** Holds one client per account, so that screens and the queue share each token refresh. */
export class AccountClients {
  private readonly clientsByKey = new Map<string, AccountClient>();

  constructor(private readonly tokenStorage: TokenStorage) {}

  get(account: Account): AccountClient {
    const key = getAccountKey(account);
    const client = this.clientsByKey.get(key) ?? new AccountClient(account, this.tokenStorage);
    this.clientsByKey.set(key, client);
    return client;
  }
}
