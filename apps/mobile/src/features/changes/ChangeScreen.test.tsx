import { screen, userEvent } from "@testing-library/react-native";
import {
  anyTime,
  buildUser,
  buildUserSummary,
  createId,
  createInMemoryServer,
  renderApp,
} from "@dev/testing";
import { zChangeAction, type Change } from "@/api";

const transitionName =
  /^(Submit for approval|Approve|Reject|Mark as implemented|Close change|Revise as a draft)$/;

async function renderChange(overrides: Partial<Change>, subpath = "") {
  const author = buildUserSummary();
  const change: Change = {
    id: createId(),
    number: 14,
    title: "New coolant",
    type: "material",
    productRef: "Housing",
    element: "Line 1",
    description: "",
    firstLot: "",
    productStatus: "",
    state: "draft",
    departmentId: createId(),
    departmentName: "Machining",
    createdBy: author.id,
    author,
    checklist: [],
    isYourTurn: false,
    waitingFor: [],
    allowedActions: [],
    version: 3,
    createdAt: anyTime,
    updatedAt: anyTime,
    ...overrides,
  };
  const server = createInMemoryServer();
  server.respond("getChange", change);
  server.respond("updateChange", change);
  const { phone } = await renderApp({
    path: `/changes/${change.id}${subpath}`,
    user: buildUser(),
    server,
  });
  await screen.findByText(/^(New coolant|Not available)$/);
  return { server, phone, change };
}

function listTransitionLabels(): unknown[] {
  const buttons = screen.queryAllByRole("button", { name: transitionName });
  return buttons.map((button): unknown => button.props.accessibilityLabel);
}

it.each([
  ["draft", ["Submit for approval"]],
  ["under_review", ["Reject", "Approve"]],
  ["approved", ["Mark as implemented"]],
  ["implemented", ["Close change"]],
  ["closed", []],
  ["rejected", ["Revise as a draft"]],
] as const)("shows no illegal transition from %s", async (state, expectedLabels) => {
  await renderChange({ state, allowedActions: zChangeAction.options });

  expect(listTransitionLabels()).toEqual(expectedLabels);
});

it("shows no transition to a user without allowedActions", async () => {
  await renderChange({ state: "under_review", allowedActions: [] });

  expect(listTransitionLabels()).toEqual([]);
});

it("shows blockedReason to a user who has no action", async () => {
  await renderChange({ state: "under_review", blockedReason: "Nobody can approve this." });

  expect(screen.getByText("Nobody can approve this.")).toBeOnTheScreen();
});

it("does not open the edit form of a submitted change", async () => {
  await renderChange({ state: "under_review", allowedActions: ["approve"] }, "/edit");

  expect(screen.getByText("Not available")).toBeOnTheScreen();
});

it("sends only the change point and product status after approval", async () => {
  const { server } = await renderChange(
    { state: "approved", allowedActions: ["record_change_point"] },
    "/change-point",
  );

  await userEvent.paste(screen.getByLabelText("First lot"), "2701-C");
  await userEvent.press(screen.getByRole("button", { name: "Save changes" }));

  expect(server.listRequests("updateChange").map(({ body }) => body)).toEqual([
    { version: 3, effectiveDate: null, firstLot: "2701-C", productStatus: "" },
  ]);
});

describe("a checklist item", () => {
  const item = { id: createId(), title: "Control plan", done: false };

  async function renderChecklist() {
    const rendered = await renderChange({
      state: "approved",
      checklist: [item],
      allowedActions: ["tick_checklist"],
    });
    const { server, change } = rendered;
    server.respond("tickChangeChecklistItem", () => {
      const updatedChange = { ...change, checklist: [{ ...item, done: true }] };
      server.respond("getChange", updatedChange);
      return updatedChange;
    });
    return rendered;
  }

  it("has no checkbox to press again while it saves", async () => {
    const { phone } = await renderChecklist();
    phone.network = "responsePending";

    await userEvent.press(screen.getByRole("checkbox", { name: "Control plan" }));

    expect(screen.getByText("Control plan")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Control plan" })).toBeNull();
  });

  it("is checked as soon as its checkbox returns", async () => {
    await renderChecklist();

    await userEvent.press(screen.getByRole("checkbox", { name: "Control plan" }));

    expect(await screen.findByRole("checkbox", { name: "Control plan" })).toBeChecked();
  });
});
