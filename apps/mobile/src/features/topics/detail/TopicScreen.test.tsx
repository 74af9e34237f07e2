import { screen, userEvent } from "@testing-library/react-native";
import {
  anyTime,
  buildUser,
  buildUserSummary,
  createId,
  createInMemoryServer,
  renderApp,
} from "@dev/testing";
import type { EffectComparison, Topic, TopicEffect } from "@/api";
import { getEffectFigures } from "../effect";

async function renderTopic(overrides: Partial<Topic>, effect: TopicEffect = {}) {
  const owner = buildUserSummary();
  const reviewer = buildUserSummary({ displayName: "Mira Haddad" });
  const topic: Topic = {
    id: createId(),
    number: 21,
    title: "Oversize bores",
    kind: "inspection",
    module: "quality_improvement",
    state: "in_progress",
    departmentId: createId(),
    departmentName: "Machining",
    ownerId: owner.id,
    owner,
    reviewerId: reviewer.id,
    reviewer,
    participantIds: [],
    participants: [],
    dueDate: "2027-01-29",
    isOverdue: false,
    isUnassigned: false,
    isYourTurn: false,
    problemStatement: "",
    rootCauseSteps: [],
    source: { type: "board", id: createId(), title: "Line 2", detail: "", canOpen: false },
    tasks: [],
    taskCount: 0,
    doneTaskCount: 0,
    allowedActions: [],
    version: 3,
    createdAt: anyTime,
    updatedAt: anyTime,
    ...overrides,
  };
  const server = createInMemoryServer();
  server.respond("getTopic", topic);
  server.respond("transitionTopic", topic);
  server.respond("getTopicEffect", effect);
  const sharePdf = jest.fn<Promise<void>, [string, string]>().mockResolvedValue();
  const services = { printer: { print: jest.fn(), sharePdf } };
  await renderApp({ path: `/topics/${topic.id}`, user: buildUser(), server, services });
  await screen.findByText("Raised from a production board");
  return { server, sharePdf };
}

const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));

it("hides every editing control from a viewer", async () => {
  await renderTopic({ allowedActions: [] });

  expect(screen.queryByRole("button", { name: /Edit|Add|Ask why|Submit|Reassign/ })).toBeNull();
});

it("does not link a source that the user cannot open", async () => {
  await renderTopic({});

  expect(screen.queryByRole("button", { name: /Raised from/ })).toBeNull();
});

it("refuses to close without a verdict", async () => {
  const { server } = await renderTopic({ state: "in_review", allowedActions: ["close", "return"] });
  await pressButton("Close topic");

  await pressButton("Confirm and close");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  expect(server.listRequests("transitionTopic")).toHaveLength(0);
});

it("sends the chosen verdict when closing", async () => {
  const { server } = await renderTopic({ state: "in_review", allowedActions: ["close", "return"] });
  await pressButton("Close topic");

  await userEvent.press(screen.getByRole("radio", { name: "Not effective" }));
  await pressButton("Confirm and close");

  expect(server.listRequests("transitionTopic").map(({ body }) => body)).toEqual([
    { state: "closed", version: 3, isEffective: false, comment: "" },
  ]);
});

it.each([
  ["ppk", 0.9666, "0.97"],
  ["mean", 0.012345, "0.0123 mm"],
  ["mean", 0, "0 mm"],
  ["pass_percent", 66.666, "66.7%"],
] as const)("shows the %s %d as %s", async (metric, value, expectedText) => {
  const comparison: EffectComparison = {
    label: "Bore",
    unit: "mm",
    metric,
    before: { value, points: [] },
    after: { points: [] },
  };
  await renderTopic({}, { comparison });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["mean", undefined],
  ["pass_percent", "danger"],
] as const)(
  "gives a %s with one failing point the tone %s before the fix",
  (metric, expectedTone) => {
    const points = [
      { enteredAt: anyTime, value: 94, isPassing: false },
      { enteredAt: anyTime, value: 99, isPassing: true },
    ];

    const [before] = getEffectFigures({
      label: "Yield",
      unit: "%",
      metric,
      target: 95,
      before: { value: 96.5, points },
      after: { points: [] },
    });

    expect(before.tone).toBe(expectedTone);
  },
);

it("names the 8D report's file after the topic's number", async () => {
  const { sharePdf } = await renderTopic({});
  await screen.findByRole("button", { name: "Share 8D report", disabled: false });

  await pressButton("Share 8D report");

  expect(sharePdf).toHaveBeenCalledWith(expect.any(String), "8D report IT-21.pdf");
});

it("escapes user text in the 8D report", async () => {
  const markup = "<script>alert(1)</script>";
  const user = buildUserSummary({ displayName: markup });
  const sample = { value: 1, points: [{ enteredAt: anyTime, value: 1, isPassing: true }] };
  const { sharePdf } = await renderTopic(
    {
      state: "closed",
      title: markup,
      departmentName: markup,
      problemStatement: markup,
      rootCauseSteps: [markup, markup],
      participants: [user],
      closedBy: user,
      closedAt: anyTime,
      reviewComment: markup,
    },
    { comparison: { label: markup, unit: markup, metric: "mean", before: sample, after: sample } },
  );
  await screen.findByText("Average before");

  await pressButton("Share 8D report");

  const [page] = sharePdf.mock.calls[0] ?? [];
  expect(page).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
  expect(page).not.toContain("<script>");
});
