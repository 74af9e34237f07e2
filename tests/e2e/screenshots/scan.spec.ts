import { launchWithCamera } from "../support/camera";
import { findButton, findField, pressButton } from "../support/phone";
import { capture, test } from "../support/screenshots";

test.use({ launchOptions: [launchWithCamera, { scope: "worker" }] });

test("scan", async ({ openDemo }) => {
  const page = await openDemo("member", "/scan");
  await page.getByRole("radio", { name: "Out" }).click();
  await findField(page, "Quantity").fill("5");
  await capture(page, "scan/booking--shortage");

  await page.setViewportSize({ width: 320, height: 640 });
  await findField(page, "Quantity").fill("2");
  await capture(page, "scan/booking--narrow");
  await page.setViewportSize({ width: 390, height: 844 });

  // A stopped video keeps the camera from reading the same code again.
  await page.locator("video").evaluate((video: HTMLVideoElement) => (video.srcObject = null));
  await pressButton(page, "Cancel");
  await findButton(page, "Search materials").waitFor();
  await capture(page, "scan/camera");
});
