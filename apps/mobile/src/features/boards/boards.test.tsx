import { screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  anyTime,
  buildUser,
  createId,
  createInMemoryServer,
  refuse,
  renderApp,
  TestPhone,
} from "@dev/testing";
import type { Board } from "@/api";
import { submitEntry } from "@/offline";
import { selectQueueEntries } from "@/offline/queue/queueSlice";

function buildBoard(overrides: Partial<Board> = {}): Board {
  return {
    id: createId(),
    departmentId: createId(),
    departmentName: "Machining",
    name: "Line 1",
    unit: "pcs",
    direction: "higher",
    redThreshold: 320,
    version: 1,
    updatedAt: anyTime,
    allowedActions: ["enterValue"],
    ...overrides,
  };
}

function createServerWith(boards: Board[]) {
  const server = createInMemoryServer();
  server.respond("listBoards", { items: boards });
  server.respond(
    "getBoard",
    ({ pathParams }) => boards.find(({ id }) => id === pathParams.id) ?? refuse("not_found"),
  );
  return server;
}

describe("board detail", () => {
  it("hides every action from a user of another department", async () => {
    const board = buildBoard({ status: "red", lastValue: 268, allowedActions: [] });
    const server = createServerWith([board]);
    await renderApp({ path: `/boards/${board.id}`, user: buildUser(), server });

    await screen.findByText("Below 320 pcs");
    expect(screen.queryByRole("button", { name: /Enter value|More actions|topic/ })).toBeNull();
  });
});

describe("board value form", () => {
  it("resends a corrected entry with its clientId and capture time", async () => {
    const board = buildBoard();
    const user = buildUser();
    const phone = new TestPhone(createServerWith([board]));
    const store = await phone.startSignedInStore(user);
    phone.network = "offline";
    const body = { value: 41, enteredAt: anyTime };
    const entry = { targetId: board.id, body, title: board.name, summary: "41 pcs" };
    await store.dispatch(submitEntry({ kind: "boardValue", ...entry }));
    phone.network = "online";
    phone.server.respond("createBoardValue", refuse("validation_failed"));
    const clientId = String(selectQueueEntries(store.getState())[0]?.clientId);
    await renderApp({ path: `/boards/${board.id}/value?queueEntry=${clientId}`, phone });

    await userEvent.paste(await screen.findByDisplayValue("41"), "410");
    await userEvent.press(screen.getByRole("button", { name: "Save value" }));

    await waitFor(() =>
      expect(phone.server.listRequests("createBoardValue").at(-1)?.body).toEqual({
        clientId,
        value: 410,
        enteredAt: anyTime,
      }),
    );
  });
});

describe("Do tab", () => {
  it("shows the worst boards of the user's department", async () => {
    const user = buildUser();
    const { departmentId } = user;
    const server = createServerWith([
      buildBoard({ name: "Bench", status: "red" }),
      buildBoard({ name: "Line 1", status: "green", departmentId }),
      buildBoard({ name: "Line 2", status: "amber", departmentId }),
      buildBoard({ name: "Line 3", status: "red", departmentId }),
    ]);
    await renderApp({ path: "/do", user, server });

    expect(await screen.findByText("Line 2")).toBeOnTheScreen();
    expect(screen.getByText("Line 3")).toBeOnTheScreen();
    expect(screen.queryByText(/Bench|Line 1/)).toBeNull();
  });

  it("keeps its entry points offline with nothing stored", async () => {
    const phone = new TestPhone();
    phone.network = "offline";
    await renderApp({ path: "/do", user: buildUser(), phone });

    expect(await screen.findByText("Book stock in or out")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Quality data/ })).toBeOnTheScreen();
  });
});
