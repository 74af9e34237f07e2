import { screen, userEvent } from "@testing-library/react-native";
import { anyTime, buildUser, createId, createInMemoryServer, renderApp } from "@dev/testing";
import type { Message } from "@/api";

const itemId = createId();
const openDeepLink = jest.fn(() => Promise.resolve());

beforeEach(() => {
  openDeepLink.mockClear();
});

function renderInbox(overrides: Partial<Message>) {
  const user = buildUser();
  const server = createInMemoryServer();
  const message: Message = {
    id: createId(),
    userId: user.id,
    kind: "reminder",
    module: "project",
    refType: "node",
    refId: itemId,
    text: "Gauge study is due tomorrow.",
    read: false,
    isItemDeleted: false,
    createdAt: anyTime,
    updatedAt: anyTime,
    ...overrides,
  };
  server.respond("listMessages", { items: [message] });
  server.respond("getUnreadMessageCount", { total: 120, modules: [] });
  server.respond("markMessagesRead", undefined);
  return renderApp({ path: "/messages", user, server, services: { openDeepLink } });
}

describe("inbox", () => {
  it("opens a message's item through a deep link", async () => {
    await renderInbox({ refType: "node" });

    await userEvent.press(await screen.findByText("Gauge study is due tomorrow."));

    expect(openDeepLink).toHaveBeenCalledWith({ pathname: `/nodes/${itemId}` });
  });

  it("opens the chart of the field that violated a rule", async () => {
    await renderInbox({
      kind: "rule_violation",
      refType: "output",
      fieldKey: "bore",
      text: "Drift",
    });

    await userEvent.press(await screen.findByText("Drift"));

    expect(openDeepLink).toHaveBeenCalledWith({
      pathname: `/outputs/${itemId}/chart`,
      params: { fieldKey: "bore" },
    });
  });

  it("only marks the message of a deleted item as read", async () => {
    const { server } = await renderInbox({ isItemDeleted: true });

    await userEvent.press(await screen.findByText("This item was deleted"));

    expect(server.listRequests("markMessagesRead")).toHaveLength(1);
    expect(openDeepLink).not.toHaveBeenCalled();
  });

  it("shows each line of a digest", async () => {
    await renderInbox({
      kind: "task_digest",
      refType: "user",
      text: "Still to do\n1 node: Gauge study\n1 change to approve: New: coolant",
    });

    expect(await screen.findByText("1 node")).toBeOnTheScreen();
    expect(screen.getByText("Gauge study")).toBeOnTheScreen();
    expect(screen.getByText("1 change to approve")).toBeOnTheScreen();
    expect(screen.getByText("New: coolant")).toBeOnTheScreen();
  });

  it("caps the tab's badge at 99", async () => {
    await renderInbox({});

    expect(await screen.findAllByText("99+")).not.toHaveLength(0);
  });
});
