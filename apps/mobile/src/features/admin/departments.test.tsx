import { screen, userEvent } from "@testing-library/react-native";
import { buildUser, createInMemoryServer, refuse, renderApp } from "@dev/testing";

const administrator = buildUser({ role: "admin", allowedActions: ["createDepartment"] });

describe("department list", () => {
  it("offers to create the first department to an administrator", async () => {
    await renderApp({ path: "/admin/departments", user: administrator });

    expect(await screen.findByText("No departments yet")).toBeOnTheScreen();
    expect(screen.getByText("New department")).toBeOnTheScreen();
  });

  it("hides the create action from a role that lacks it", async () => {
    await renderApp({ path: "/admin/departments", user: buildUser({ allowedActions: [] }) });

    await screen.findByText("No departments yet");
    expect(screen.queryByRole("button", { name: "New department" })).toBeNull();
  });
});

describe("new department form", () => {
  it("shows the server's refusal beside the field and keeps the value", async () => {
    const server = createInMemoryServer();
    server.respond(
      "createDepartment",
      refuse("duplicate_key", "Name taken.", { name: "Name taken." }),
    );
    await renderApp({ path: "/admin/departments/new", user: administrator, server });

    await userEvent.paste(screen.getByLabelText("Name"), "Machining");
    await userEvent.press(screen.getByRole("button", { name: "Create department" }));

    expect(await screen.findByText("Name taken.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Machining");
  });
});
