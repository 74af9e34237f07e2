import { buildUser } from "@dev/testing/builders";
import { buildMoveEntry } from "@dev/testing/stockFixture";
import { TestPhone } from "@dev/testing/TestPhone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createHttpClient, getAccountKey } from "@/api/AccountClient";
import { operations } from "@/api/generated/operations";
import { readApi } from "@/api/readApi";
import { findResponseSchema } from "@/api/responseSchemas";
import { sendRequest } from "@/api/sendRequest";
import { submitEntry } from "@/offline";
import type { AppStore } from "@/store/createStore";
import { selectAccount } from "./sessionSlice";
import { signOut } from "./sessionThunks";

function readDepartments(store: AppStore, limit = 30) {
  const request = { operationId: "listDepartments", args: { limit } } as const;
  return store.dispatch(readApi.endpoints.read.initiate(request, { forceRefetch: true }));
}

async function startPhone(user = buildUser()) {
  const phone = new TestPhone();
  return { phone, server: phone.server, store: await phone.startSignedInStore(user) };
}

describe("token refresh", () => {
  it("refreshes once and retries five times when five requests get 401 together", async () => {
    const { server, store } = await startPhone();
    server.sessions.expireAccessTokens();

    const results = await Promise.all(
      [1, 2, 3, 4, 5].map((limit) => readDepartments(store, limit)),
    );

    expect(server.listRequests("refreshSession")).toHaveLength(1);
    expect(results.map((result) => result.status)).toEqual(Array(5).fill("fulfilled"));
  });

  it("returns to sign-in when the refresh is refused", async () => {
    const { server, store } = await startPhone();
    server.sessions.revokeAll();

    await readDepartments(store);

    expect(store.getState().session.user).toBeUndefined();
  });

  it("keeps the session and the queue on an offline start with an expired token", async () => {
    const { phone, server, store } = await startPhone();
    phone.network = "offline";
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));
    server.sessions.expireAccessTokens();

    const restartedStore = await phone.startStore();
    await readDepartments(restartedStore);

    expect(restartedStore.getState()).toMatchObject({
      connectivity: { isOnline: false },
      session: { user: { displayName: "Jonas Okafor" } },
      queue: { ids: [expect.any(String)] },
    });
  });
});

describe("refusals", () => {
  it("signs out a deactivated user, with the reason", async () => {
    const { store } = await startPhone(buildUser({ active: false }));

    await readDepartments(store);

    expect(store.getState().session.endReason).toBe("Your account has been deactivated.");
  });

  it("stays signed in after a forbidden request", async () => {
    const { store } = await startPhone(buildUser({ role: undefined }));

    const { error } = await readDepartments(store);

    expect(error).toMatchObject({ code: "forbidden" });
    expect(store.getState().session.user).toBeDefined();
  });

  it("rejects a response that breaks the contract", async () => {
    const { server, store } = await startPhone();
    server.collections.create("/departments", { name: 7 });

    expect((await readDepartments(store)).error).toMatchObject({ code: "invalid_response" });
  });

  it("names the 15-second timeout", async () => {
    const { phone, store } = await startPhone();
    phone.network = "timeout";

    expect((await readDepartments(store)).error?.message).toContain("15 seconds");
    expect(createHttpClient("").defaults.timeout).toBe(15_000);
  });
});

describe("stored responses", () => {
  async function startPhoneWithStoredList() {
    const started = await startPhone();
    await readDepartments(started.store);
    await jest.advanceTimersByTimeAsync(2000);
    return started;
  }

  it("are there after a restart", async () => {
    const { phone } = await startPhoneWithStoredList();

    const { responseCache } = (await phone.startStore()).getState();

    expect(Object.values(responseCache)).toMatchObject([{ operationId: "listDepartments" }]);
  });

  it("are deleted at sign-out", async () => {
    const { store } = await startPhoneWithStoredList();

    await store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(2000);

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^cache\//));
  });

  it("are limited to 150", async () => {
    const { store } = await startPhone();

    for (let limit = 1; limit <= 160; limit++) await readDepartments(store, limit);

    expect(Object.keys(store.getState().responseCache)).toHaveLength(150);
  });
});

it("gives each server its own key that the keychain accepts", () => {
  const keys = ["https://a.test:1", "https://a.test/1"].map((serverUrl) =>
    getAccountKey({ serverUrl, userId: "u" }),
  );

  expect(new Set(keys).size).toBe(2);
  expect(keys.join("")).toMatch(/^[\w.-]+$/);
});

it("has a response schema for every operation", () => {
  expect(Object.keys(operations).filter((operationId) => !findResponseSchema(operationId))).toEqual(
    [],
  );
});

it("sends map keys that are also names of object properties", async () => {
  const { server, store } = await startPhone();
  const data = { version: 1, data: { prototype: "P2", constructor: "Acme" } };
  const request = { url: "/nodes/1", method: "PATCH", data };

  await store.dispatch(sendRequest("updateNode", request, selectAccount(store.getState())));

  expect(JSON.stringify(server.listRequests("updateNode")[0]?.body)).toBe(JSON.stringify(data));
});
