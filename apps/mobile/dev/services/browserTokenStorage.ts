import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStorage } from "@/services/types";

/** A browser has no keychain, so the preview keeps tokens in ordinary storage. */
export const browserTokenStorage: TokenStorage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
