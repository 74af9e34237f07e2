import { AxiosError, AxiosHeaders, type AxiosAdapter } from "axios";
import type { InMemoryServer } from "./InMemoryServer";

/** What the network does with the next request. */
export type NetworkCondition =
  "online" | "offline" | "responseLost" | "responsePending" | "timeout";

/** Connects axios to the in-memory server through a network whose condition a test controls. */
export function createAdapter(
  server: InMemoryServer,
  getCondition: () => NetworkCondition = () => "online",
): AxiosAdapter {
  return async (config) => {
    await Promise.resolve();
    const condition = getCondition();
    if (condition === "offline")
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (condition === "timeout") throw new AxiosError("Timeout", AxiosError.ECONNABORTED, config);

    const { status, body } = server.handle({
      method: config.method ?? "get",
      path: config.url ?? "",
      query: { ...(config.params as object | undefined) },
      body:
        typeof config.data === "string" ? (JSON.parse(config.data) as Record<string, unknown>) : {},
      accessToken: String(config.headers.Authorization).replace("Bearer ", ""),
    });
    if (condition === "responsePending") return new Promise(() => undefined);
    if (condition === "responseLost")
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const response = {
      status,
      statusText: "",
      data: JSON.stringify(body) ?? "",
      headers: new AxiosHeaders(),
      config,
    };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(
      `Status ${status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      undefined,
      response,
    );
  };
}
