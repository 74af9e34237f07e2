import { anyTime, buildUser, createInMemoryServer, orgId, passTime, renderApp } from "@dev/testing";
import { screen } from "@testing-library/react-native";
import { Text } from "@/components";
import { useDefaultDepartment } from ".";

function DefaultDepartment() {
  return <Text>{useDefaultDepartment()?.label ?? "None"}</Text>;
}

const administrator = buildUser({
  role: "admin",
  departmentId: undefined,
  departmentName: undefined,
});

it.each([
  { user: administrator, names: ["Assembly"], expected: "Assembly" },
  { user: administrator, names: ["Assembly", "Paint shop"], expected: "None" },
  { user: buildUser(), names: ["Assembly", "Machining"], expected: "Machining" },
])("gives $user.role the default $expected among $names", async ({ user, names, expected }) => {
  const server = createInMemoryServer();
  names.forEach((name) =>
    server.collections.create("/departments", { name, orgId, memberCount: 0, updatedAt: anyTime }),
  );

  await renderApp({
    path: "/example",
    user,
    server,
    routes: { "(app)/example": DefaultDepartment },
  });
  await passTime(100);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
