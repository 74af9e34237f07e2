import { chooseFile } from "../support/files";
import { findButton, pressButton } from "../support/phone";
import { getDate } from "../support/plant";
import { test } from "../support/fixtures";
import { capture } from "../support/screenshots";

test("attachments", async ({ plant: { lead }, openPhone }) => {
  const project = await lead.post<{ id: string }>("/projects", {
    title: "Valve housing V2",
    dueDate: getDate(30),
  });
  const node = await lead.post<{ id: string }>(`/projects/${project.id}/nodes`, {
    title: "Gauge R&R study",
  });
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
});
