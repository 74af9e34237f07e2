import { pressButton } from "../support/phone";
import { capture, captureStates, test } from "../support/screenshots";

test("departments", async ({ openDemo }) => {
  const page = await openDemo("admin", "/admin/departments");
  await captureStates(page, "admin/departments");

  await pressButton(page, /^Machining/);
  await capture(page, "admin/department");

  await pressButton(page, /^Head: /);
  await capture(page, "admin/department--head-picker");
});
