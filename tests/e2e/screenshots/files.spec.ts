import { enlargeText } from "../support/accessibility";
import { chooseFile } from "../support/files";
import { test } from "../support/fixtures";
import { findButton, pressButton } from "../support/phone";
import { createNode, createProject } from "../support/planning";
import { capture } from "../support/screenshots";

test("attachments", async ({ plant: { lead }, openPhone }) => {
  const node = await createNode(lead, await createProject(lead), { title: "Gauge R&R study" });
  const page = await openPhone(lead, `/nodes/${node.id}`);
  await pressButton(page, "Add a file");
  await capture(page, "files/sources");
  await pressButton(page, "Close");

  for (const name of ["grr-bore-04.xlsx", `${"calibration-certificate ".repeat(8)}2027.pdf`]) {
    await pressButton(page, "Add a file");
    await chooseFile(page, name, Buffer.alloc(49_152));
    await findButton(page, `Delete ${name}`).waitFor();
  }
  await pressButton(page, "Add a file");
  await page.context().setOffline(true);
  await chooseFile(page, "bore.jpg", "content");
  await findButton(page, "Retry bore.jpg").waitFor();
  await capture(page, "files/attachments");
  await enlargeText(page);
  await findButton(page, "Retry bore.jpg").scrollIntoViewIfNeeded();
  await capture(page, "files/attachments--large-text");
});
