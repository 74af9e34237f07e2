import { buildUser, renderApp, runNavigation } from "@dev/testing";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import Package from "lucide-react-native/icons/package";
import { FlatList } from "react-native";
import type { OperationId } from "@/api";
import { ListScreen, PermissionGate, Row, ScrollScreen } from "..";

const query = {
  data: [{ id: "1" }],
  error: undefined,
  fetchedAt: 0,
  isFetching: false,
  refetch: () => Promise.resolve(),
  hasNextPage: true,
  fetchNextPage: jest.fn(),
};

const routes = {
  "(app)/example-title": () => <ScrollScreen title="A long title" />,
  "(app)/example-list": () => (
    <ListScreen
      title="List"
      query={query}
      empty={{ icon: Package, title: "", message: "" }}
      renderItem={({ id }) => <Row title={id} />}
    />
  ),
  "(app)/example-gate": () => (
    <PermissionGate operationId="createProject" title="New project">
      <ScrollScreen title="The form" />
    </PermissionGate>
  ),
};

const openRoute = (path: string, allowedActions: OperationId[] = []) =>
  renderApp({ path, user: buildUser({ allowedActions }), routes });

it("shows a header's title in full after a press", async () => {
  await openRoute("/example-title");
  expect(screen.getByText("A long title")).toHaveProp("numberOfLines", 2);

  await userEvent.press(screen.getByText("A long title"));

  expect(screen.getByText("A long title")).not.toHaveProp("numberOfLines");
});

describe("the end of a paged list", () => {
  const reachEnd = () => fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  beforeEach(() => query.fetchNextPage.mockClear());

  it("loads the next page", async () => {
    await openRoute("/example-list");

    reachEnd();

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it("loads nothing while another screen covers the list", async () => {
    await openRoute("/example-list");
    await runNavigation(() => router.push("/example-title"));

    reachEnd();

    expect(query.fetchNextPage).not.toHaveBeenCalled();
  });
});

it.each<[string, OperationId[]]>([
  ["The form", ["createProject"]],
  ["Not available", []],
])(
  "shows %j behind a PermissionGate to a user allowed %j",
  async (expectedText, allowedActions) => {
    await openRoute("/example-gate", allowedActions);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
