import axios, { type AxiosInstance, type AxiosRequestConfig } from "axios";
import i18next from "i18next";
import { z } from "zod";
import type { TokenStorage } from "@/services/types";
import { toApiError, toThrowable } from "./apiError";
import { zSession } from "./generated/zod.gen";
import { requestTimeoutMs } from "./timeouts";

/** One user on one server. Tokens, cached data and queued entries each belong to an account. */
export const zAccount = z.object({ serverUrl: z.string(), userId: z.string() });
export type Account = z.infer<typeof zAccount>;

const zTokens = zSession.pick({ accessToken: true, refreshToken: true });
type Tokens = z.infer<typeof zTokens>;

/** Returns a string that identifies the account and is a valid key for every kind of storage. */
export function getAccountKey({ serverUrl, userId }: Account): string {
  const escapedUrl = serverUrl.replace(/[^a-z0-9.]/gi, (character) => {
    return `_${character.charCodeAt(0).toString(16)}-`;
  });
  return `${escapedUrl}.${userId}`;
}

export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    timeout: requestTimeoutMs,
    paramsSerializer: { indexes: null },
  });
}

/** Sends requests as one account. A 401 causes one shared refresh and one retry. */
export class AccountClient {
  private readonly http: AxiosInstance;
  private readonly storageKey: string;
  private tokens: Tokens | undefined;
  private runningRefresh: Promise<void> | undefined;

  constructor(
    readonly account: Account,
    private readonly tokenStorage: TokenStorage,
  ) {
    this.http = createHttpClient(account.serverUrl);
    this.storageKey = `tokens.${getAccountKey(account)}`;
  }

  async request(config: AxiosRequestConfig): Promise<unknown> {
    const send = (accessToken: string) =>
      this.http.request<unknown>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });
    const response = await this.authorize(send);
    return response.data;
  }

  /** Calls send with the access token, and with a refreshed one if it throws `unauthenticated`. */
  async authorize<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await send(accessToken);
    } catch (error) {
      if (toApiError(error).code !== "unauthenticated") throw error;
      if (accessToken === this.tokens?.accessToken) await this.refreshTokens();
      return send(await this.getAccessToken());
    }
  }

  async getAccessToken(): Promise<string> {
    return (await this.loadTokens()).accessToken;
  }

  /** Stores the tokens of a new sign-in, and revokes those that the queue had retained. */
  async startSession(tokens: Tokens): Promise<void> {
    const retainedTokens = await this.findSettledTokens();
    await this.saveTokens(tokens);
    this.revoke(retainedTokens);
  }

  /** Deletes the tokens and asks the server to revoke them. Offline, they expire unused. */
  async endSession(): Promise<void> {
    const tokens = await this.findSettledTokens();
    await this.tokenStorage.remove(this.storageKey);
    this.tokens = undefined;
    this.revoke(tokens);
  }

  private revoke(tokens: Tokens | undefined) {
    if (!tokens) return;
    this.http.post("/auth/logout", { refreshToken: tokens.refreshToken }).catch(() => undefined);
  }

  private async findSettledTokens(): Promise<Tokens | undefined> {
    await this.runningRefresh?.catch(() => undefined);
    return this.loadTokens().catch(() => undefined);
  }

  private async saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.tokenStorage.write(this.storageKey, JSON.stringify(this.tokens));
  }

  private async loadTokens(): Promise<Tokens> {
    if (!this.tokens) {
      const stored = await this.tokenStorage.read(this.storageKey);
      this.tokens ??= stored ? zTokens.parse(JSON.parse(stored)) : undefined;
    }
    if (this.tokens) return this.tokens;
    throw toThrowable({ code: "unauthenticated", message: i18next.t("errors.sessionEnded") });
  }

  private refreshTokens(): Promise<void> {
    this.runningRefresh ??= this.rotateTokens().finally(() => {
      this.runningRefresh = undefined;
    });
    return this.runningRefresh;
  }

  private async rotateTokens(): Promise<void> {
    const { refreshToken } = await this.loadTokens();
    const response = await this.http.post<unknown>("/auth/refresh", { refreshToken });
    await this.saveTokens(zTokens.parse(response.data));
  }
}
