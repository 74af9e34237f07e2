import Constants from "expo-constants";
import { router } from "expo-router";
import { Platform } from "react-native";
import { deviceServices } from "@/services/device";
import type { Services } from "@/services/types";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserFiles } from "./browserFiles";
import { browserPrinter } from "./browserPrinter";
import { browserTokenStorage } from "./browserTokenStorage";
import { createFakePushGateway } from "./fakePushGateway";

declare global {
  /** Set by end-to-end tests, each of which has a server of its own. */
  var rondelServerUrl: string | undefined;
  /** Delivers a push message, from a test or the debugger's console. */
  var deliverPushMessage: () => void;
}

const isBrowser = Platform.OS === "web";
const pushGateway = createFakePushGateway();
globalThis.deliverPushMessage = pushGateway.deliverMessage;

function getDevServerUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${host ?? "localhost"}:8080`;
}

const browserServices: Partial<Services> = {
  tokenStorage: browserTokenStorage,
  printer: browserPrinter,
  files: browserFiles,
  // A browser has no URL scheme for the app, and opening the link would reload the page.
  openDeepLink: (link) => Promise.resolve(router.push(link)),
  DatePicker: BrowserDatePicker,
};

export const devServices: Services = {
  ...deviceServices,
  ...(isBrowser && browserServices),
  defaultServerUrl:
    globalThis.rondelServerUrl ?? deviceServices.defaultServerUrl ?? getDevServerUrl(),
  pushGateway,
};
