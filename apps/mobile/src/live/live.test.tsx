import { randomUUID } from "node:crypto";
import { createFakePushGateway } from "@dev/services/fakePushGateway";
import { buildUser, createInMemoryServer, passTime, renderApp } from "@dev/testing";
import { FakeWebSocket } from "@dev/testing/FakeWebSocket";
import { act, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const path = "/admin/departments";

function getLastSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error("The app has opened no WebSocket");
  return socket;
}

async function renderSubscribedApp(server = createInMemoryServer()) {
  const rendered = await renderApp({ path, user: buildUser(), server });
  getLastSocket().receiveTags([]);
  await passTime(3000);
  return rendered;
}

/** React Native's Jest preset replaces AppState with a mock that never emits. */
function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const { calls } = jest.mocked(AppState).addEventListener.mock;
  act(() => calls.slice().forEach(([, listener]) => listener(status)));
}

beforeEach(() => jest.mocked(AppState).addEventListener.mockClear());

describe("live updates", () => {
  it("sends the token in the first frame and not in the URL", async () => {
    await renderApp({ path, user: buildUser() });

    getLastSocket().onopen?.();

    expect(getLastSocket().url).toBe("wss://rondel.test/events");
    expect(getLastSocket().sentFrames).toEqual([expect.stringContaining("accessToken")]);
  });

  it("refetches once for a burst of events", async () => {
    const { server } = await renderSubscribedApp();
    const countBefore = server.listRequests("listDepartments").length;

    for (let index = 0; index < 20; index++) getLastSocket().receiveTags(["Departments"]);
    await passTime(3000);

    expect(server.listRequests("listDepartments")).toHaveLength(countBefore + 1);
  });

  it("reconnects after the connection closes", async () => {
    await renderSubscribedApp();

    getLastSocket().onclose?.();
    await passTime(2000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it("replaces a connection that has been silent for 60 seconds", async () => {
    await renderSubscribedApp();

    await passTime(60_000);

    expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
  });

  it("refetches when the app returns to the foreground", async () => {
    const { server } = await renderSubscribedApp();
    const countBefore = server.listRequests("listDepartments").length;

    changeAppState("background");
    changeAppState("active");
    await passTime(100);

    expect(server.listRequests("listDepartments")).toHaveLength(countBefore + 1);
  });
});

describe("the template catalogue", () => {
  async function renderWithRevision() {
    const server = createInMemoryServer();
    server.respond("getTemplateCatalogueRevision", { revision: randomUUID() });
    return renderSubscribedApp(server);
  }

  it("is not downloaded again while its revision is unchanged", async () => {
    const { server } = await renderWithRevision();

    getLastSocket().receiveTags(["Projects", "Files"]);
    await passTime(3000);

    expect(server.listRequests("listOutputs")).toHaveLength(1);
  });

  it("is not downloaded again after a restart", async () => {
    const { phone, server } = await renderWithRevision();
    screen.unmount();

    await renderApp({ path, phone });
    await passTime(3000);

    expect(server.listRequests("listOutputs")).toHaveLength(1);
  });

  it("is downloaded again when its revision changes", async () => {
    const { server } = await renderWithRevision();

    server.respond("getTemplateCatalogueRevision", { revision: randomUUID() });
    getLastSocket().receiveTags(["Outputs"]);
    await passTime(3000);

    expect(server.listRequests("listOutputs")).toHaveLength(2);
  });
});

describe("messages", () => {
  it("are polled after 60 seconds while push is unavailable", async () => {
    const { server } = await renderApp({ path: "/messages", user: buildUser() });
    await passTime(59_000);
    const countBefore = server.listRequests("listMessages").length;

    await passTime(1500);

    expect(server.listRequests("listMessages")).toHaveLength(countBefore + 1);
  });

  it("are refetched when the push gateway delivers one", async () => {
    const pushGateway = createFakePushGateway();
    const { server } = await renderApp({
      path: "/messages",
      user: buildUser(),
      services: { pushGateway },
    });
    await passTime(1000);
    const countBefore = server.listRequests("listMessages").length;

    act(pushGateway.deliverMessage);
    await passTime(100);

    expect(server.listRequests("listMessages")).toHaveLength(countBefore + 1);
  });
});

it("shows the stored list under the Offline banner on an offline start with an expired token", async () => {
  const { phone } = await renderSubscribedApp();
  screen.unmount();
  phone.network = "offline";
  phone.server.sessions.expireAccessTokens();

  await renderApp({ path, phone });

  expect(await screen.findByText(/^Offline · Updated/)).toBeOnTheScreen();
  expect(screen.getByText("No departments yet")).toBeOnTheScreen();
});
