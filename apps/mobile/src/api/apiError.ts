import { isAxiosError } from "axios";
import i18next from "i18next";
import { z } from "zod";
import { zError } from "./generated/zod.gen";
import { requestTimeoutMs } from "./timeouts";

/** The codes of failures that have no error body from the server. */
const zClientErrorCode = z.enum(["offline", "timeout", "invalid_response", "unexpected"]);

export const zApiError = zError.extend({ code: z.union([zError.shape.code, zClientErrorCode]) });

/** A failed request. `message` is shown to the user as it is. */
export type ApiError = z.infer<typeof zApiError>;

export function createClientError(
  code: Exclude<z.infer<typeof zClientErrorCode>, "timeout">,
): ApiError {
  return { code, message: i18next.t(`errors.${code}`) };
}

/** Wraps an ApiError in an Error, so that it can be thrown. */
export function toThrowable(error: ApiError): Error {
  return Object.assign(new Error(), error);
}

/** Converts anything that was thrown into an error that can be shown. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return zApiError.safeParse(error).data ?? createClientError("unexpected");
  }
  if (error.response) {
    return zError.safeParse(error.response.data).data ?? createClientError("invalid_response");
  }
  const hasTimedOut = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
  if (!hasTimedOut) return createClientError("offline");
  const seconds = (error.config?.timeout ?? requestTimeoutMs) / 1000;
  return { code: "timeout", message: i18next.t("errors.timeout", { seconds }) };
}

export function isConnectionError({ code }: ApiError): boolean {
  return code === "offline" || code === "timeout";
}

export function isSessionError({ code }: ApiError): boolean {
  return code === "unauthenticated" || code === "account_deactivated";
}

export function isAccessError({ code }: ApiError): boolean {
  return code === "not_found" || code === "forbidden";
}

/** Whether the same request may succeed later. The server may also have applied it. */
export function isTransientError(error: ApiError): boolean {
  const codes = ["invalid_response", "unexpected", "internal_error", "unavailable", "rate_limited"];
  return isConnectionError(error) || codes.includes(error.code);
}
