import axios, { isAxiosError } from "axios";
import { getDocumentAsync } from "expo-document-picker";
import type { FileService } from "@/services/types";

/** A browser has no file system and no share sheet, so files are blobs and sharing downloads them. */
export const browserFiles: FileService = {
  async pick(source) {
    const type = source === "document" ? "*/*" : "image/*";
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    if (!asset) return "cancelled";
    const { uri, name, mimeType = "", size = 0 } = asset;
    return { uri, name, mimeType, sizeBytes: size };
  },

  async upload(file, parts, { url, headers, signal, onProgress }) {
    const form = new FormData();
    Object.entries(parts).forEach(([name, value]) => form.append(name, value));
    form.append("file", await (await fetch(file.uri)).blob(), file.name);
    const response = await axios.post<unknown>(url, form, {
      headers,
      signal,
      onUploadProgress: ({ loaded, total = 0 }) => onProgress(loaded, total),
    });
    return response.data;
  },

  async download(_fileName, { url, headers, signal, onProgress }) {
    try {
      const response = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: "blob",
        onDownloadProgress: ({ loaded, total = 0 }) => onProgress(loaded, total),
      });
      return URL.createObjectURL(response.data);
    } catch (error) {
      if (isAxiosError<unknown>(error) && error.response?.data instanceof Blob) {
        error.response.data = JSON.parse(await error.response.data.text());
      }
      throw error;
    }
  },

  share({ uri, name }) {
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};
