import { screen, userEvent } from "@testing-library/react-native";
import { buildUser, createId, renderApp, TestPhone } from "@dev/testing";
import { submitEntry } from "@/offline";

describe("profile", () => {
  it("hides Admin from a role that lacks it", async () => {
    await renderApp({ path: "/profile", user: buildUser({ allowedActions: [] }) });

    await screen.findByText("Change password");
    expect(screen.queryByText("Admin")).toBeNull();
  });

  it("says before sign-out that an entry is waiting", async () => {
    const phone = new TestPhone();
    const store = await phone.startSignedInStore(buildUser());
    phone.network = "offline";
    await store.dispatch(
      submitEntry({
        kind: "stockMove",
        targetId: createId(),
        body: { direction: "in", quantity: 2 },
        title: "Clamp",
        summary: "In 2",
      }),
    );
    await renderApp({ path: "/profile", phone });

    await userEvent.press(await screen.findByText("Sign out"));

    expect(await screen.findByText(/^1 entry is still waiting on this phone/)).toBeOnTheScreen();
  });
});
