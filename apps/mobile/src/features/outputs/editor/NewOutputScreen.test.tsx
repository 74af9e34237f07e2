import { screen, userEvent } from "@testing-library/react-native";
import {
  anyTime,
  buildUser,
  buildUserSummary,
  createId,
  createInMemoryServer,
  orgId,
  renderApp,
} from "@dev/testing";
import type { Project } from "@/api";

function buildProject(title: string, allowedActions: Project["allowedActions"]): Project {
  const owner = buildUserSummary();
  return {
    id: createId(),
    orgId,
    number: 8,
    title,
    departmentId: createId(),
    departmentName: "Machining",
    ownerId: owner.id,
    owner,
    unassigned: false,
    startDate: "2027-01-04",
    dueDate: "2027-03-31",
    overdue: false,
    percentComplete: 0,
    nodeCount: 0,
    doneNodeCount: 0,
    overdueNodeCount: 0,
    outputCount: 0,
    allowedActions,
    version: 1,
    updatedAt: anyTime,
  };
}

/** Serves each element of `pages` as one page, and opens the project picker. */
async function openProjectPicker(pages: Project[][]) {
  const server = createInMemoryServer();
  server.respond("listProjects", ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    const nextCursor = pageIndex + 1 < pages.length ? String(pageIndex + 1) : undefined;
    return { items: pages[pageIndex] ?? [], nextCursor };
  });
  const user = buildUser({ role: "lead", allowedActions: ["createOutput"] });
  await renderApp({ path: "/outputs/new", user, server });
  await userEvent.press(screen.getByRole("button", { name: /^Project: / }));
}

it("offers a managed project that follows pages of projects the user only views", async () => {
  await openProjectPicker([
    [buildProject("Viewed pump", [])],
    [buildProject("Viewed valve", [])],
    [buildProject("Managed housing", ["createOutput"])],
  ]);

  expect(await screen.findByRole("radio", { name: /Managed housing/ })).toBeOnTheScreen();
  expect(screen.queryByText(/^Viewed/)).toBeNull();
});
