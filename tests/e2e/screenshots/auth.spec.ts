import { openApp, pressButton } from "../support/phone";
import { capture, test } from "../support/screenshots";

test("sign-in", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await capture(page, "auth/sign-in");

  await pressButton(page, "Sign in");
  await capture(page, "auth/sign-in--invalid");
});
