import { screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "@dev/testing";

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
