import { buildUser } from "@dev/testing/builders";
import { buildChangePage, buildMaterial } from "@dev/testing/materialFixture";
import { buildMoveEntry, serveStock } from "@dev/testing/stockFixture";
import { TestPhone } from "@dev/testing/TestPhone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { MaterialChangePage } from "@/api";
import { serverChosen, signOut } from "@/session";
import type { AppStore } from "@/store/createStore";
import { checkServerAndSend } from "../queue/queueSender";
import { submitEntry } from "../queue/queueThunks";
import { selectMaterial } from "./materialSelectors";
import { selectCatalogue } from "./materialSlice";
import { syncMaterials } from "./materialSync";

const material = buildMaterial({ id: buildMoveEntry("in", 1).targetId, onHand: 9 });

let phone: TestPhone;
let store: AppStore;

async function receivePages(...pages: MaterialChangePage[]) {
  phone.server.respond("listMaterialChanges", () => pages.shift() ?? buildChangePage([]));
  await store.dispatch(syncMaterials());
}

const finishWrites = () => jest.advanceTimersByTimeAsync(2000);
const getShownStock = () => selectMaterial(store.getState(), material.id)?.onHand;
const listCodes = () => selectCatalogue(store.getState()).materials.map(({ code }) => code);

beforeEach(async () => {
  phone = new TestPhone();
  store = await phone.startSignedInStore(buildUser());
  await receivePages(buildChangePage([material], { isReset: true, nextCursor: "first" }));
  await finishWrites();
});

describe("synchronisation", () => {
  it("follows the cursor while there are more pages", async () => {
    await receivePages(
      buildChangePage([buildMaterial({ code: "B" })], { hasMore: true, nextCursor: "second" }),
      buildChangePage([buildMaterial({ code: "C" })]),
    );

    const cursors = phone.server
      .listRequests("listMaterialChanges")
      .map(({ query }) => query.cursor);
    expect(cursors).toEqual([undefined, "first", "second"]);
    expect(listCodes()).toEqual(["MAT-0012", "B", "C"]);
  });

  it("discards the catalogue on a reset", async () => {
    await receivePages(buildChangePage([buildMaterial({ code: "B" })], { isReset: true }));

    expect(listCodes()).toEqual(["B"]);
  });

  it("keeps the indexed array when only stock has changed", async () => {
    const { materials } = selectCatalogue(store.getState());

    await receivePages(buildChangePage([{ ...material, onHand: 4 }]));

    expect(getShownStock()).toBe(4);
    expect(selectCatalogue(store.getState()).materials).toBe(materials);
  });

  it("keeps a recent stock level when another material is added", async () => {
    await receivePages(buildChangePage([{ ...material, onHand: 4 }]));
    await receivePages(buildChangePage([buildMaterial({ code: "B" })]));

    expect(getShownStock()).toBe(4);
  });

  it("shows nothing of another server's catalogue", () => {
    store.dispatch(serverChosen("https://other.test"));

    expect(listCodes()).toEqual([]);
  });
});

describe("shown stock", () => {
  it("includes waiting moves, and drops one that is refused", async () => {
    serveStock(phone.server, 3);
    phone.network = "offline";
    await store.dispatch(submitEntry(buildMoveEntry("out", 5)));
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));
    expect(getShownStock()).toBe(6);

    phone.network = "online";
    await store.dispatch(checkServerAndSend());

    expect(getShownStock()).toBe(5);
  });

  it("never counts a move twice, also when its first response is lost", async () => {
    serveStock(phone.server, 9);
    const shownLevels = new Set<number | undefined>();
    store.subscribe(() => shownLevels.add(getShownStock()));
    phone.network = "responseLost";
    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));

    phone.network = "online";
    const page = buildChangePage([{ ...material, onHand: 11 }]);
    await receivePages(page, page);

    expect([...shownLevels]).toEqual([11]);
  });
});

describe("storage", () => {
  it("outlasts sign-out and a restart", async () => {
    await receivePages(buildChangePage([{ ...material, onHand: 4 }], { nextCursor: "second" }));
    await store.dispatch(signOut());

    store = await phone.startStore();

    expect(getShownStock()).toBe(4);
    expect(selectCatalogue(store.getState()).cursor).toBe("second");
  });

  it("does not rewrite the materials for a stock move", async () => {
    serveStock(phone.server, 9);
    jest.mocked(AsyncStorage).multiSet.mockClear();

    await store.dispatch(submitEntry(buildMoveEntry("in", 2)));
    await receivePages(buildChangePage([{ ...material, onHand: 11 }]));
    await finishWrites();

    const writtenKeys = jest
      .mocked(AsyncStorage)
      .multiSet.mock.calls.flatMap(([rows]) => rows.map(([key]) => key));
    expect(writtenKeys).toContain("materials/v1/progress");
    expect(writtenKeys).not.toContain("materials/v1/snapshot");
  });

  it("resumes from the stored materials' cursor when the app stopped before they were rewritten", async () => {
    await receivePages(buildChangePage([buildMaterial({ code: "B" })]));

    store = await phone.startStore();

    expect(selectCatalogue(store.getState()).cursor).toBe("first");
  });

  it("starts a full download when the stored materials are damaged", async () => {
    await AsyncStorage.setItem("materials/v1/snapshot#0", '{"materials":[{"id":7}]}');

    store = await phone.startStore();

    expect(selectCatalogue(store.getState()).cursor).toBeUndefined();
  });
});
