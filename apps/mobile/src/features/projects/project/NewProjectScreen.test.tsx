import { screen } from "@testing-library/react-native";
import { buildUser, renderApp } from "@dev/testing";

it("tells a lead without a department why they cannot create a project", async () => {
  const user = buildUser({
    role: "lead",
    departmentId: undefined,
    departmentName: undefined,
    allowedActions: ["createProject"],
  });

  await renderApp({ path: "/projects/new", user });

  expect(screen.getByText(/add you to a department first/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create project" })).toBeDisabled();
});
