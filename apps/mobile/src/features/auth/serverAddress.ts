import i18next from "i18next";
import { z } from "zod";
import { isConnectionError, toApiError, toThrowable } from "@/api";
import { createHttpClient } from "@/api/AccountClient";
import { parseResponse } from "@/api/responseSchemas";

/**
 * Returns the base URL of a typed address, or undefined when it is invalid. The scheme defaults to
 * https. Each server has one spelling, because the URL is part of the queue's and tokens' keys.
 */
export function parseServerAddress(address: string): string | undefined {
  const text = address.trim();
  const urlText = text.includes("://") ? text : `https://${text}`;
  if (/\s/.test(text) || !z.url({ protocol: /^https?$/ }).safeParse(urlText).success) {
    return undefined;
  }
  const { origin, pathname, username, password } = new URL(urlText);
  return username || password ? undefined : origin + pathname.replace(/\/+$/, "");
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, "");
}

/** Throws an ApiError for the field `serverUrl` unless GET /health answers as the API does. */
export async function checkServerHealth(serverUrl: string): Promise<void> {
  let message: string = i18next.t("auth:server.notRondel");
  try {
    const response = await createHttpClient(serverUrl).get<unknown>("/health");
    if (parseResponse("getHealth", response.data).success) return;
  } catch (thrown) {
    const failure = toApiError(thrown);
    // A release build reports a refused cleartext request as an ordinary network failure.
    const messageKey = serverUrl.startsWith("http:") ? "unreachableWithoutHttps" : "unreachable";
    if (isConnectionError(failure)) message = i18next.t(`auth:server.${messageKey}`);
    else if (failure.code === "unavailable") message = failure.message;
  }
  throw toThrowable({ code: "validation_failed", message, fields: { serverUrl: message } });
}
