import axios from "axios";
import { buildUser, TestPhone } from "@dev/testing";
import { toApiError } from "@/api";
import type { TransferRequest } from "@/services/types";
import { getCurrentClient } from "@/session";
import { runTransfer, type TransferOptions } from "./runTransfer";

async function createClient(phone = new TestPhone()) {
  return (await phone.startSignedInStore(buildUser())).dispatch(getCurrentClient());
}

/** Starts an upload that only an abort ends, and whose progress the test reports. */
async function startUpload(options: Partial<TransferOptions> = {}) {
  const client = await createClient();
  return new Promise<{ request: TransferRequest; failure: Promise<unknown> }>((resolve) => {
    const failure = runTransfer(client, "upload", { path: "/files", ...options }, (request) => {
      resolve({ request, failure });
      return new Promise((_resolve, reject) =>
        request.signal.addEventListener("abort", () => reject(new Error("Aborted"))),
      );
    }).catch((error: unknown) => toApiError(error).code);
  });
}

it("times out after 15 seconds without progress", async () => {
  const { failure } = await startUpload();

  jest.advanceTimersByTime(15_000);

  expect(await failure).toBe("timeout");
});

it("continues for longer than 15 seconds while it makes progress", async () => {
  const { request } = await startUpload();

  for (const transferredBytes of [1, 2, 3, 4]) {
    jest.advanceTimersByTime(14_000);
    request.onProgress(transferredBytes, 10);
  }

  expect(request.signal.aborted).toBe(false);
});

it("waits responseTimeoutMs for the response once every byte is sent", async () => {
  const { request } = await startUpload({ responseTimeoutMs: 60_000 });
  request.onProgress(10, 10);

  jest.advanceTimersByTime(59_999);
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(request.signal.aborted).toBe(true);
});

it("does not report a cancellation as a timeout", async () => {
  const controller = new AbortController();
  const { failure } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(await failure).not.toBe("timeout");
});

it("repeats the transfer with a new token after the token expires", async () => {
  const phone = new TestPhone();
  const client = await createClient(phone);
  phone.server.sessions.expireAccessTokens();

  const response = await runTransfer(client, "download", { path: "/me" }, ({ headers }) =>
    axios.get("/me", { headers }),
  );

  expect(response.status).toBe(200);
  expect(phone.server.listRequests("refreshSession")).toHaveLength(1);
});
