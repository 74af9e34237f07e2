import { screen, userEvent } from "@testing-library/react-native";
import { Share } from "react-native";
import { anyTime, buildUser, createId, createInMemoryServer, renderApp } from "@dev/testing";

it("shares an invitation's code together with the server's address", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const server = createInMemoryServer();
  server.respond("createInvitation", {
    id: createId(),
    email: "ari@example.com",
    role: "member",
    code: "ABCD-EFGH-JKLM",
    isEmailSent: false,
    expiresAt: anyTime,
  });
  const user = buildUser({ role: "admin", allowedActions: ["createInvitation"] });
  await renderApp({ path: "/admin/invitations/new", user, server });
  await userEvent.paste(screen.getByLabelText("E-mail"), "ari@example.com");
  await userEvent.press(screen.getByRole("button", { name: "Send invitation" }));

  await userEvent.press(await screen.findByRole("button", { name: "Share" }));

  expect(share.mock.calls[0]?.[0].message).toMatch(/https:\/\/rondel\.test.*ABCD-EFGH-JKLM/);
});
