import { screen, userEvent } from "@testing-library/react-native";
import {
  anyTime,
  buildUser,
  buildUserSummary,
  createId,
  createInMemoryServer,
  refuse,
  renderApp,
} from "@dev/testing";
import type { Node } from "@/api";

async function renderNode(overrides: Partial<Node>) {
  const owner = buildUserSummary();
  const node: Node = {
    id: createId(),
    projectId: createId(),
    projectNumber: 8,
    projectTitle: "Valve housing V2",
    title: "Gauge R&R study",
    ownerId: owner.id,
    owner,
    unassigned: false,
    dueDate: "2027-01-13",
    daysUntilDue: 1,
    overdue: false,
    state: "in_progress",
    data: { Gauge: "Micrometer 04" },
    dataKeys: ["Gauge"],
    isYourTurn: false,
    allowedActions: [],
    version: 3,
    updatedAt: anyTime,
    ...overrides,
  };
  const server = createInMemoryServer();
  server.respond("getNode", node);
  const { phone } = await renderApp({ path: `/nodes/${node.id}`, user: buildUser(), server });
  await screen.findByText("Micrometer 04");
  return { server, phone };
}

describe("node screen", () => {
  it("hides editing controls from a member who does not own the node", async () => {
    await renderNode({ allowedActions: [] });

    expect(screen.queryByRole("button", { name: /Edit|Submit|More actions/ })).toBeNull();
  });

  it("offers the data editor and the next transition to the owner", async () => {
    await renderNode({ allowedActions: ["editData", "submit"] });

    expect(screen.getByRole("button", { name: "Edit data" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Submit for review" })).toBeOnTheScreen();
  });

  it("shows the server's message when a transition is refused", async () => {
    const { server } = await renderNode({ allowedActions: ["submit"] });
    server.respond("transitionNode", refuse("version_conflict", "Someone changed this node."));

    await userEvent.press(screen.getByRole("button", { name: "Submit for review" }));

    expect(await screen.findByText("Someone changed this node.")).toBeOnTheScreen();
  });

  it("needs a connection to accept a node", async () => {
    const { phone } = await renderNode({ state: "submitted", allowedActions: ["accept"] });
    phone.network = "offline";

    await userEvent.press(screen.getByRole("button", { name: "Accept as done" }));

    expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  });
});
