import axios from "axios";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { createClientError, toThrowable, zApiError } from "@/api/apiError";
import type { FileService, TransferRequest } from "../types";
import { pickDeviceFile } from "./pickDeviceFile";

/** A background session would wait for the connection to return instead of failing. */
const sessionType = "foreground";

export const deviceFiles: FileService = {
  pick: pickDeviceFile,

  async upload({ uri, mimeType }, parts, { url, headers, signal, onProgress }) {
    const { status, body } = await new File(uri)
      .upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        parameters: parts,
        mimeType,
        headers,
        signal,
        sessionType,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
      })
      .catch(() => Promise.reject(toThrowable(createClientError("offline"))));
    const parsedBody = parseJson(body);
    if (status < 300) return parsedBody;
    throw toThrowable(
      zApiError.safeParse(parsedBody).data ?? createClientError("invalid_response"),
    );
  },

  async download(fileName, request) {
    const { url, headers, signal, onProgress } = request;
    // A directory per download keeps files of the same name apart.
    const directory = new Directory(Paths.cache, "downloads", randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    try {
      await File.createDownloadTask(url, file, {
        headers,
        signal,
        sessionType,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      }).downloadAsync();
      return file.uri;
    } catch (error) {
      directory.delete();
      if (/HTTP \d{3}/.test(String(error))) return throwRefusal(request);
      throw toThrowable(createClientError("offline"));
    }
  },

  share: ({ uri, name, mimeType }) => Sharing.shareAsync(uri, { mimeType, dialogTitle: name }),
};

/** The native download discards the body of an error response, so this requests it again. */
async function throwRefusal({ url, headers, signal }: TransferRequest): Promise<never> {
  await axios.get(url, { headers, signal });
  throw toThrowable(createClientError("unexpected"));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
