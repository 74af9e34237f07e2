import type { ComponentType } from "react";

/** Keeps secrets apart from ordinary storage. Keys hold only letters, digits, ".", "-" and "_". */
export interface TokenStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface PushGateway {
  /** Subscribes the phone for the token's user. Resolves to false when push is unavailable. */
  register(token: string): Promise<boolean>;
  /** Calls handler for each pushed message, and returns the function that unsubscribes it. */
  onMessage(handler: () => void): () => void;
}

export interface Printer {
  print(html: string): Promise<void>;
  /** Renders html to a PDF with the file name, and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
}

export type FileSource = "document" | "camera" | "photoLibrary";

export type LocalFile = { uri: string; name: string; mimeType: string; sizeBytes: number };

export type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** totalBytes is not positive when the length is unknown. */
  onProgress: (transferredBytes: number, totalBytes: number) => void;
};

/** A refused transfer rejects with the server's error, and a failed one with the `offline` error. */
export interface FileService {
  pick(source: FileSource): Promise<LocalFile | "cancelled" | "denied">;
  /** Posts a multipart form with the part `file`, and resolves to the parsed response body. */
  upload(
    file: LocalFile,
    parts: Record<string, string>,
    request: TransferRequest,
  ): Promise<unknown>;
  /** Saves the response under fileName, which is a valid path segment, and resolves to its URI. */
  download(fileName: string, request: TransferRequest): Promise<string>;
  /** Opens the share sheet, from which another app opens or saves the file. */
  share(file: Omit<LocalFile, "sizeBytes">): Promise<void>;
}

/** Dates are YYYY-MM-DD. The picker is open while it is mounted. */
export type DatePickerProps = {
  title: string;
  value: string;
  onPick: (date: string) => void;
  onCancel: () => void;
};

export type DeepLink = { pathname: string; params?: Record<string, string> };

/** What an entry point hands to the app. */
export type Services = {
  /** The server that sign-in offers until the user chooses another. */
  defaultServerUrl: string | undefined;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  printer: Printer;
  files: FileService;
  /** Opens a route of the app through the app's URL scheme. */
  openDeepLink: (link: DeepLink) => Promise<unknown>;
  DatePicker: ComponentType<DatePickerProps>;
};
