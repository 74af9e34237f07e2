import { screen, userEvent } from "@testing-library/react-native";
import { anyTime, buildUser, createId, createInMemoryServer, renderApp } from "@dev/testing";
import type { ViolatingField } from "@/api";

function buildViolatingField(label: string): ViolatingField {
  return {
    outputId: createId(),
    outputTitle: "Final inspection",
    field: { key: "field", label },
    rule: 1,
    isUpward: true,
    hasBaseline: true,
    pointCount: 1,
    value: 12.08,
    enteredAt: anyTime,
  };
}

it("requests the signals that the overview omits", async () => {
  const fields = ["Bore", "Length"].map(buildViolatingField);
  const server = createInMemoryServer();
  server.respond("getQualityOverview", ({ query }) => ({
    recordCount: 0,
    outOfSpecCount: 0,
    days: [],
    pareto: [],
    awaitingReviewCount: 0,
    awaitingReview: [],
    violatingFieldCount: fields.length,
    violatingFields: fields.slice(0, Number(query.violatingFieldLimit ?? 1)),
  }));
  await renderApp({ path: "/check", user: buildUser(), server });

  await userEvent.press(await screen.findByRole("button", { name: "See all (2)" }));

  expect(await screen.findByText("Length · Final inspection")).toBeOnTheScreen();
});
