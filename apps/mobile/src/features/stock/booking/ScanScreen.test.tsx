import { buildUser, passTime, renderApp, TestPhone } from "@dev/testing";
import { buildChangePage, buildMaterial } from "@dev/testing/materialFixture";
import { serveStock } from "@dev/testing/stockFixture";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { PermissionStatus, useCameraPermissions } from "expo-camera";
import * as Haptics from "expo-haptics";
import { openSettings } from "expo-linking";

// Jest has no camera, vibration motor or Settings app.
jest.mock("expo-camera", () => ({
  ...jest.requireActual<object>("expo-camera"),
  CameraView: "CameraView",
  useCameraPermissions: jest.fn(),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual<object>("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual<object>("expo-linking"),
  openSettings: jest.fn(),
}));

const requestPermission = jest.fn();

async function openScan(status = PermissionStatus.GRANTED) {
  const granted = status === PermissionStatus.GRANTED;
  const canAskAgain = status !== PermissionStatus.DENIED;
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([
      { status, granted, canAskAgain, expires: "never" },
      requestPermission,
      jest.fn(),
    ]);
  const phone = new TestPhone();
  const materials = [
    buildMaterial({ code: "MAT-0012", name: "O-ring", onHand: 3 }),
    buildMaterial({ code: "0021", name: "Bolt" }),
  ];
  phone.server.respond("listMaterialChanges", ({ query }) =>
    query.cursor ? buildChangePage([]) : buildChangePage(materials, { isReset: true }),
  );
  await renderApp({ path: "/scan", user: buildUser(), phone });
  return phone;
}

function readCode(data: string) {
  fireEvent(screen.getByTestId("camera"), "barcodeScanned", { type: "qr", data });
}

const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));

beforeEach(() => jest.clearAllMocks());

it("asks for the camera on first use", async () => {
  await openScan(PermissionStatus.UNDETERMINED);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it("links to Settings after a permanent denial", async () => {
  await openScan(PermissionStatus.DENIED);

  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalled();
});

it("switches the torch", async () => {
  await openScan();

  await pressButton("Turn the torch on");

  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
});

it("vibrates once and pauses after a read", async () => {
  await openScan();

  readCode("MAT-0012");
  readCode("0021");

  expect(await screen.findByText("O-ring")).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

it("ignores the last code for three seconds after resuming", async () => {
  await openScan();
  readCode("MAT-0012");
  await pressButton("Cancel");

  readCode("MAT-0012");
  expect(screen.queryByText("O-ring")).toBeNull();

  await passTime(3000);
  readCode("MAT-0012");
  expect(screen.getByText("O-ring")).toBeOnTheScreen();
});

it("keeps the direction for the next code", async () => {
  serveStock((await openScan()).server, 3);
  readCode("MAT-0012");
  await userEvent.press(screen.getByRole("radio", { name: "Out" }));
  await pressButton("Book 1 out");
  await screen.findByText("Booked 1 pcs out");

  readCode("0021");

  expect(screen.getByText("Bolt")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Out" })).toBeChecked();
});

it("shows the server's refusal when the phone's stock was out of date", async () => {
  serveStock((await openScan()).server, 0);
  readCode("MAT-0012");
  await userEvent.press(screen.getByRole("radio", { name: "Out" }));

  await pressButton("Book 1 out");

  expect(await screen.findByText("Only 0 in stock")).toBeOnTheScreen();
});

it("releases the camera while another screen covers it", async () => {
  await openScan();
  readCode("MAT-0012");

  await userEvent.press(screen.getByRole("link"));

  await screen.findByText("On hand");
  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});
