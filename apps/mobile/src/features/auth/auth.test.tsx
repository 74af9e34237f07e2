import { screen, userEvent } from "@testing-library/react-native";
import { buildUser, createId, renderApp, TestPhone } from "@dev/testing";
import { submitEntry } from "@/offline";

describe("sign-in", () => {
  it("asks for the server first when none is set", async () => {
    await renderApp({ path: "/sign-in", services: { defaultServerUrl: undefined } });

    await userEvent.paste(await screen.findByLabelText("Server address"), "rondel.test");
    await userEvent.press(screen.getByRole("button", { name: "Connect" }));

    expect(await screen.findByText("rondel.test ·")).toBeOnTheScreen();
  });

  it("reports a server that does not answer beside its address", async () => {
    const { phone } = await renderApp({ path: "/server" });
    phone.network = "timeout";

    await userEvent.press(screen.getByRole("button", { name: "Connect" }));

    expect(await screen.findByText(/^This server did not answer/)).toBeOnTheScreen();
  });
});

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
