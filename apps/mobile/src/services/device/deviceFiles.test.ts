import axios from "axios";
import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import * as Sharing from "expo-sharing";
import { toApiError } from "@/api";
import { deviceFiles } from "./deviceFiles";

const mockUpload = jest.fn();
const mockCreateDownloadTask = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual<object>("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => {
  class Entry {
    readonly uri: string;
    readonly size = 2048;
    readonly extension = ".jpg";
    readonly create = jest.fn();
    readonly delete = mockDeleteDirectory;
    readonly upload = mockUpload;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    static createDownloadTask(...args: unknown[]): unknown {
      return mockCreateDownloadTask(...args);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: "file:///cache" },
    UploadType: { MULTIPART: 1 },
  };
});

const file = { uri: "file:///a.pdf", name: "検査.pdf", mimeType: "application/pdf", sizeBytes: 9 };
const request = {
  url: "https://rondel.test/files",
  headers: { Authorization: "Bearer token" },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const getFailure = (transfer: Promise<unknown>) => transfer.then(() => undefined, toApiError);

function failDownload(message: string) {
  mockCreateDownloadTask.mockReturnValue({
    downloadAsync: () => Promise.reject(new Error(message)),
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe("pick", () => {
  it("reads the size and assumes a media type when the document picker gives neither", async () => {
    jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: "file:///1.step", name: "housing.step", lastModified: 0 }],
    });

    expect(await deviceFiles.pick("document")).toEqual({
      uri: "file:///1.step",
      name: "housing.step",
      mimeType: "application/octet-stream",
      sizeBytes: 2048,
    });
  });

  it("reports a closed picker as cancelled", async () => {
    jest
      .mocked(DocumentPicker.getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pick("document")).toBe("cancelled");
  });

  it("gives a re-encoded photo the extension and size of the new file", async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: "file:///1.jpg", fileName: "IMG_7.HEIC", fileSize: 1, width: 1, height: 1 }],
    });

    expect(await deviceFiles.pick("photoLibrary")).toMatchObject({
      name: "IMG_7.jpg",
      sizeBytes: 2048,
    });
  });

  it("does not open the camera without permission", async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
      granted: false,
      canAskAgain: false,
      expires: "never",
      status: ImagePicker.PermissionStatus.DENIED,
    });

    expect(await deviceFiles.pick("camera")).toBe("denied");
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe("upload", () => {
  it("sends a multipart form with the token and returns the parsed body", async () => {
    mockUpload.mockResolvedValue({ status: 201, body: '{"id":"1"}' });

    expect(await deviceFiles.upload(file, { name: file.name }, request)).toEqual({ id: "1" });
    expect(mockUpload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: 1,
        fieldName: "file",
        mimeType: "application/pdf",
        parameters: { name: "検査.pdf" },
        headers: { Authorization: "Bearer token" },
        signal: request.signal,
      }),
    );
  });

  it("rejects with the server's error", async () => {
    const error = { code: "unauthenticated", message: "Sign in again." };
    mockUpload.mockResolvedValue({ status: 401, body: JSON.stringify(error) });

    expect(await getFailure(deviceFiles.upload(file, {}, request))).toEqual(error);
  });

  it("reports a proxy's HTML error page as an invalid response", async () => {
    mockUpload.mockResolvedValue({ status: 502, body: "<html>" });

    expect((await getFailure(deviceFiles.upload(file, {}, request)))?.code).toBe(
      "invalid_response",
    );
  });

  it("needs a connection when the native request fails", async () => {
    mockUpload.mockRejectedValue(new Error("Unable to upload a file: Failed to connect"));

    const failure = await getFailure(deviceFiles.upload(file, {}, request));

    expect(failure?.message).toBe("Needs a connection");
  });
});

describe("download", () => {
  it("saves files of the same name under different URIs, and sends the token", async () => {
    mockCreateDownloadTask.mockReturnValue({ downloadAsync: () => Promise.resolve() });

    const firstUri = await deviceFiles.download("検査.pdf", request);

    expect(firstUri).toMatch(/^file:\/\/\/cache\/downloads\/[^/]+\/検査\.pdf$/);
    expect(await deviceFiles.download("検査.pdf", request)).not.toBe(firstUri);
    expect(mockCreateDownloadTask).toHaveBeenCalledWith(
      request.url,
      expect.anything(),
      expect.objectContaining({ headers: request.headers, signal: request.signal }),
    );
  });

  it.each([
    ["Android", "Unable to download a file: HTTP 401"],
    ["iOS", "Unable to download a file: server returned HTTP 401"],
  ])("reads the server's error after a refusal on %s", async (_platform, nativeMessage) => {
    const error = { code: "unauthenticated", message: "Sign in again." };
    failDownload(nativeMessage);
    jest.spyOn(axios, "get").mockRejectedValue({ isAxiosError: true, response: { data: error } });

    expect(await getFailure(deviceFiles.download("a.pdf", request))).toEqual(error);
  });

  it("removes the partial file when the connection fails", async () => {
    failDownload("Unable to download a file: Connection reset");

    expect((await getFailure(deviceFiles.download("a.pdf", request)))?.code).toBe("offline");
    expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
  });
});

it("shares a file with its media type", async () => {
  await deviceFiles.share(file);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: "application/pdf",
    dialogTitle: "検査.pdf",
  });
});
