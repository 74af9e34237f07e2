import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { setUpI18n } from "@/i18n/setUpI18n";
import { FakeWebSocket } from "./FakeWebSocket";

// Native modules have no implementation in Jest. These are the mocks that their libraries publish.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual<object>("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);
jest.mock("react-native-reanimated", () =>
  jest.requireActual<object>("react-native-reanimated/mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
}));

// Jest has no layout, so FlashList would measure no room for rows.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual<typeof import("react-native")>("react-native").FlatList,
}));
// On Android the package requires its native module as soon as it is imported.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-crypto", () => jest.requireActual<object>("node:crypto"));

Object.assign(globalThis, { WebSocket: FakeWebSocket });
setUpI18n();

beforeEach(async () => {
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());
