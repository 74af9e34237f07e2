import { buildUser } from "@dev/testing/builders";
import { buildMoveEntry, serveStock } from "@dev/testing/stockFixture";
import { TestPhone } from "@dev/testing/TestPhone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { signOut, startSession } from "@/session";
import type { AppStore } from "@/store/createStore";
import { checkServerAndSend } from "./queueSender";
import { selectQueueEntries } from "./queueSlice";
import { discardEntry, submitEntry } from "./queueThunks";

const author = buildUser({ displayName: "Jonas Okafor" });
const nextUser = buildUser({ displayName: "Ari Silva" });

async function startPhone(onHand: number) {
  const phone = new TestPhone();
  const ledger = serveStock(phone.server, onHand);
  return { phone, ledger, store: await phone.startSignedInStore(author) };
}

async function disconnect(phone: TestPhone, store: AppStore) {
  phone.network = "offline";
  await store.dispatch(checkServerAndSend());
}

async function reconnect(phone: TestPhone, store: AppStore) {
  phone.network = "online";
  await store.dispatch(checkServerAndSend());
  await jest.advanceTimersByTimeAsync(0);
}

function listEntries(store: AppStore) {
  return selectQueueEntries(store.getState());
}

function getFirstClientId(store: AppStore): string {
  return listEntries(store)[0]?.clientId ?? "";
}

describe("while online", () => {
  it("sends an entry before its form closes", async () => {
    const { store, ledger } = await startPhone(3);

    expect(await store.dispatch(submitEntry(buildMoveEntry("in", 2)))).toBe("sent");
    expect(ledger.onHand).toBe(5);
  });

  it("gives a refusal to the form and keeps nothing", async () => {
    const { store } = await startPhone(3);

    await expect(store.dispatch(submitEntry(buildMoveEntry("out", 5)))).rejects.toThrow(
      "Only 3 in stock",
    );
    expect(listEntries(store)).toEqual([]);
  });

  it("leaves the entry to the queue when the answer takes over 3 seconds", async () => {
    const { phone, store } = await startPhone(3);
    phone.network = "responsePending";

    const outcome = store.dispatch(submitEntry(buildMoveEntry("in", 2)));
    await jest.advanceTimersByTimeAsync(3000);

    expect(await outcome).toBe("queued");
  });

  it("fails the form and sends nothing when the phone cannot store the entry", async () => {
    const { store, ledger } = await startPhone(3);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

    await expect(store.dispatch(submitEntry(buildMoveEntry("in", 2)))).rejects.toThrow("disk full");
    expect(ledger.moves).toEqual([]);
  });
});

describe("after a disconnection", () => {
  it("keeps a refused Out 5 and still sends the later In 2", async () => {
    const { phone, store, ledger } = await startPhone(3);
    await disconnect(phone, store);
    await store.dispatch(submitEntry(buildMoveEntry("out", 5)));
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));

    await reconnect(phone, store);

    expect(listEntries(store)).toMatchObject([
      { status: "refused", refusal: { message: "Only 3 in stock" } },
    ]);
    expect(ledger.onHand).toBe(5);
  });

  it("sends the entries that were stored before a restart, in order", async () => {
    const { phone, store, ledger } = await startPhone(0);
    await disconnect(phone, store);
    await store.dispatch(submitEntry(buildMoveEntry("in", 4)));
    await store.dispatch(submitEntry(buildMoveEntry("out", 3)));

    await reconnect(phone, await phone.startStore());

    expect(ledger.moves.map((move) => move.quantity)).toEqual([4, 3]);
  });

  it("applies an entry once when its response was lost", async () => {
    const { phone, store, ledger } = await startPhone(5);
    phone.network = "responseLost";
    await store.dispatch(submitEntry(buildMoveEntry("out", 5)));

    await reconnect(phone, store);

    expect(ledger.moves).toHaveLength(1);
    expect(listEntries(store)).toEqual([]);
  });

  it("does not discard an entry whose outcome is unknown", async () => {
    const { phone, store } = await startPhone(5);
    phone.network = "responseLost";
    await store.dispatch(submitEntry(buildMoveEntry("out", 5)));

    await store.dispatch(discardEntry(getFirstClientId(store)));

    expect(listEntries(store)).toHaveLength(1);
  });

  it("replaces a refused entry with its correction", async () => {
    const { phone, store, ledger } = await startPhone(3);
    await disconnect(phone, store);
    await store.dispatch(submitEntry(buildMoveEntry("out", 5)));
    await reconnect(phone, store);

    await store.dispatch(
      submitEntry({ ...buildMoveEntry("out", 3), replacesClientId: getFirstClientId(store) }),
    );

    expect(ledger.onHand).toBe(0);
    expect(listEntries(store)).toEqual([]);
  });
});

describe("on a shared phone", () => {
  async function queueMoveAndChangeShift() {
    const { phone, store, ledger } = await startPhone(3);
    await disconnect(phone, store);
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));
    await store.dispatch(signOut());
    await store.dispatch(startSession(phone.server.sessions.start(nextUser)));
    return { phone, store, ledger };
  }

  it("sends an entry as its author after another user has signed in", async () => {
    const { phone, store, ledger } = await queueMoveAndChangeShift();

    await reconnect(phone, store);

    expect(ledger.moves).toMatchObject([{ by: author.id }]);
  });

  it("ends the author's session once their entries are sent", async () => {
    const { phone, store } = await queueMoveAndChangeShift();

    await reconnect(phone, store);

    expect(phone.server.sessions.countSessionsOf(author)).toBe(0);
    expect([...phone.secrets.keys()]).toEqual([expect.stringContaining(nextUser.id)]);
  });

  it("lets the next user send an entry whose session was revoked, without a duplicate", async () => {
    const { phone, store, ledger } = await startPhone(3);
    phone.network = "responseLost";
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));
    phone.server.sessions.revokeAll();
    await reconnect(phone, store);
    await store.dispatch(startSession(phone.server.sessions.start(nextUser)));

    await store.dispatch(
      submitEntry({ ...buildMoveEntry("in", 2), replacesClientId: getFirstClientId(store) }),
    );

    expect(ledger.moves).toHaveLength(1);
    expect(listEntries(store)).toEqual([]);
  });

  it("sends a suspended entry when its author signs in again", async () => {
    const { phone, store, ledger } = await startPhone(3);
    phone.server.sessions.revokeAll();
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));

    await store.dispatch(startSession(phone.server.sessions.start(author)));
    await reconnect(phone, store);

    expect(ledger.onHand).toBe(5);
  });
});

it("reads an entry that was stored in format 1", async () => {
  const entry = {
    formatVersion: 1,
    clientId: "0b0e7a52-6f0c-4a39-9d0e-0c5a4b1f7e11",
    sequenceNumber: 1,
    kind: "boardValue",
    targetId: "7d1c9a34-2b7e-4c55-8f3a-5e6d7c8b9a01",
    body: { value: 412, enteredAt: "2027-01-12T08:00:00.000Z" },
    title: "Line 1",
    summary: "412 pcs",
    account: { serverUrl: "https://rondel.test", userId: "3f2e1d0c-9b8a-4766-a554-433221100ffe" },
    authorName: "Jonas Okafor",
    capturedAt: "2027-01-12T08:00:00.000Z",
    status: "waiting",
    isOutcomeUnknown: false,
  };
  await AsyncStorage.setItem(`queue/${entry.clientId}`, JSON.stringify(entry));

  expect(listEntries(await new TestPhone().startStore())).toEqual([entry]);
});
