import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import type { Services } from "../types";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceFiles } from "./deviceFiles";
import { devicePrinter } from "./devicePrinter";

export const deviceServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_API_URL,
  tokenStorage: {
    read: (key) => SecureStore.getItemAsync(key),
    write: (key, value) => SecureStore.setItemAsync(key, value),
    remove: (key) => SecureStore.deleteItemAsync(key),
  },
  // No push vendor is taken, so the app polls for messages.
  pushGateway: { register: () => Promise.resolve(false), onMessage: () => () => undefined },
  openDeepLink: ({ pathname, params }) =>
    Linking.openURL(Linking.createURL(pathname, { queryParams: params })),
  printer: devicePrinter,
  files: deviceFiles,
  DatePicker: DeviceDatePicker,
};
