import { buildUser, passTime, renderApp, TestPhone } from "@dev/testing";
import { buildChangePage, buildMaterial } from "@dev/testing/materialFixture";
import { buildMoveEntry, serveStock } from "@dev/testing/stockFixture";
import { screen, userEvent } from "@testing-library/react-native";
import { submitEntry } from "@/offline";
import { syncMaterials } from "@/offline/materials/materialSync";
import { checkServerAndSend } from "@/offline/queue/queueSender";
import { selectQueueEntries } from "@/offline/queue/queueSlice";

const material = buildMaterial({ id: buildMoveEntry("in", 1).targetId, name: "O-ring", onHand: 9 });

/** Returns a member's phone that has stored the catalogue and then lost its connection. */
async function prepareOfflinePhone() {
  const phone = new TestPhone();
  phone.server.respond("listMaterialChanges", buildChangePage([material], { isReset: true }));
  const store = await phone.startSignedInStore(buildUser({ allowedActions: [] }));
  await store.dispatch(syncMaterials());
  await passTime(2000);
  phone.network = "offline";
  return { phone, store };
}

it("hides the create action from a role that lacks it", async () => {
  const { phone } = await prepareOfflinePhone();

  await renderApp({ path: "/materials", phone });

  await screen.findByText("O-ring");
  expect(screen.queryByRole("button", { name: "New material" })).toBeNull();
});

it("shows a material that was never opened, with its waiting moves, offline", async () => {
  const { phone, store } = await prepareOfflinePhone();
  await store.dispatch(submitEntry(buildMoveEntry("out", 2)));

  await renderApp({ path: `/materials/${material.id}`, phone });

  expect(await screen.findByText("7 pcs")).toBeOnTheScreen();
  expect(screen.getByText("Includes −2 pcs waiting to send")).toBeOnTheScreen();
});

it("prints a label offline", async () => {
  const { phone } = await prepareOfflinePhone();
  const printer = { print: jest.fn(), sharePdf: jest.fn() };
  await renderApp({ path: `/materials/${material.id}`, phone, services: { printer } });

  await userEvent.press(screen.getByRole("button", { name: "More actions" }));
  await userEvent.press(screen.getByRole("button", { name: "Print label" }));

  expect(printer.print).toHaveBeenCalledWith(expect.stringMatching(/<svg[^]+MAT-0012/));
});

it("corrects a refused move under its clientId and capture time", async () => {
  const { phone, store } = await prepareOfflinePhone();
  serveStock(phone.server, 4);
  const entry = buildMoveEntry("out", 5);
  const at = "2027-01-04T08:00:00.000Z";
  await store.dispatch(submitEntry({ ...entry, body: { ...entry.body, at } }));
  phone.network = "online";
  await store.dispatch(checkServerAndSend());
  const clientId = selectQueueEntries(store.getState())[0]?.clientId;
  await renderApp({ path: `/materials/${material.id}/book?queueEntry=${clientId}`, phone });

  await userEvent.press(screen.getByRole("button", { name: "One less" }));
  await userEvent.press(screen.getByRole("button", { name: "Book 4 out" }));

  await screen.findByText("Booked 4 pcs out");
  expect(phone.server.listRequests("createStockMove").at(-1)?.body).toMatchObject({
    clientId,
    at,
    quantity: 4,
  });
});

it("says that there is no stock when an Out is prefilled for 0 on hand", async () => {
  const { phone, store } = await prepareOfflinePhone();
  await store.dispatch(submitEntry(buildMoveEntry("out", 9)));

  await renderApp({ path: `/materials/${material.id}/book?direction=out`, phone });

  expect(await screen.findByText("There is no stock to book out.")).toBeOnTheScreen();
});
