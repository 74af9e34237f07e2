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
  /** Opens a route of the app through the app's URL scheme. */
  openDeepLink: (link: DeepLink) => Promise<unknown>;
  DatePicker: ComponentType<DatePickerProps>;
};
