import i18next from "i18next";
import { toThrowable } from "@/api";
import type { AccountClient } from "@/api/AccountClient";
import { requestTimeoutMs } from "@/api/timeouts";
import type { TransferRequest } from "@/services/types";

export type TransferOptions = {
  /** Relative to the server's address, with its query string. */
  path: string;
  signal?: AbortSignal;
  /** Receives 0 to 100, and is not called while the length is unknown. */
  onProgress?: (percent: number) => void;
  /** Replaces the timeout while the server prepares its response. */
  responseTimeoutMs?: number;
};

/**
 * Runs a transfer with the account's token. It times out after 15 seconds without progress, however
 * long it takes in total.
 */
export function runTransfer<Result>(
  client: AccountClient,
  direction: "upload" | "download",
  { path, signal, onProgress, responseTimeoutMs = requestTimeoutMs }: TransferOptions,
  transfer: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  return client.authorize(async (accessToken) => {
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (isAwaitingResponse: boolean) => {
      clearTimeout(timer);
      timer = setTimeout(abortTransfer, isAwaitingResponse ? responseTimeoutMs : requestTimeoutMs);
    };

    if (signal?.aborted) abortTransfer();
    signal?.addEventListener("abort", abortTransfer);
    restartTimer(direction === "download");
    try {
      return await transfer({
        url: client.account.serverUrl + path,
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: controller.signal,
        onProgress(transferredBytes, totalBytes) {
          restartTimer(direction === "upload" && transferredBytes === totalBytes);
          if (totalBytes > 0) onProgress?.(Math.floor((100 * transferredBytes) / totalBytes));
        },
      });
    } catch (error) {
      const hasTimedOut = controller.signal.aborted && !signal?.aborted;
      throw hasTimedOut
        ? toThrowable({ code: "timeout", message: i18next.t("files:stalled") })
        : error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortTransfer);
    }
  });
}
