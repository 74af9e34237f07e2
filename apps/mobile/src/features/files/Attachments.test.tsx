import { render, screen, userEvent } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Linking } from "react-native";
import { buildUser, createId, passTime, TestPhone, testServerUrl } from "@dev/testing";
import { createClientError, toThrowable, type FileListAction } from "@/api";
import { FeedbackProvider } from "@/components";
import { deviceServices } from "@/services/device";
import type { FileService } from "@/services/types";
import { AppProviders } from "@/shell/AppProviders";
import { Attachments } from "./Attachments";

const file = { uri: "file:///1.pdf", name: "検査.pdf", mimeType: "application/pdf", sizeBytes: 9 };

async function renderAttachments(files: Partial<FileService>, allowedActions: FileListAction[]) {
  const phone = new TestPhone();
  phone.server.respond("listFiles", { items: [], allowedActions });
  await phone.startSignedInStore(buildUser());
  const services = {
    ...deviceServices,
    defaultServerUrl: testServerUrl,
    tokenStorage: phone.tokenStorage,
    files: { ...deviceServices.files, ...files },
  };
  const parentId = createId();
  const routes = getMockContext({
    index: () => (
      <FeedbackProvider>
        <Attachments parentType="node" parentId={parentId} />
      </FeedbackProvider>
    ),
  });
  render(
    <AppProviders services={services}>
      <ExpoRoot context={routes} location="/" />
    </AppProviders>,
  );
  await passTime(0);
}

async function addFile(sourceLabel: string) {
  await userEvent.press(await screen.findByRole("button", { name: "Add a file" }));
  await userEvent.press(screen.getByText(sourceLabel));
}

it("hides Add from a user who may not upload", async () => {
  await renderAttachments({}, []);

  await screen.findByText("No files are attached.");
  expect(screen.queryByRole("button", { name: "Add a file" })).toBeNull();
});

it("refuses a file of one byte more than 20 MB without sending it", async () => {
  const upload = jest.fn();
  const pick = () => Promise.resolve({ ...file, sizeBytes: 20 * 1024 * 1024 + 1 });
  await renderAttachments({ pick, upload }, ["upload"]);

  await addFile("Choose a file");

  expect(await screen.findByText("検査.pdf is larger than the limit of 20 MB.")).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

it("retries a failed upload with the same ID and name", async () => {
  const upload = jest.fn<Promise<unknown>, Parameters<FileService["upload"]>>();
  upload.mockRejectedValue(toThrowable(createClientError("offline")));
  await renderAttachments({ pick: () => Promise.resolve(file), upload }, ["upload"]);
  await addFile("Choose a file");
  await screen.findByText("Needs a connection");

  await userEvent.press(screen.getByText("Retry"));

  const [firstParts, secondParts] = upload.mock.calls.map(([, parts]) => parts);
  expect(firstParts).toMatchObject({ id: expect.any(String) as string, name: "検査.pdf" });
  expect(secondParts).toEqual(firstParts);
});

it("links to Settings when camera access is denied", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderAttachments({ pick: () => Promise.resolve("denied") }, ["upload"]);
  await addFile("Take a photo");

  await userEvent.press(await screen.findByText("Open Settings"));

  expect(openSettings).toHaveBeenCalled();
});
