import { Linking } from "react-native";
import { deviceServices } from ".";

// A standalone build reads its URL scheme from the embedded app.json.
jest.mock("expo-constants", () => ({
  ...jest.requireActual<object>("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: jest.requireActual<{ expo: object }>("../../../app.json").expo,
  },
}));

it("opens a route and its parameters through the app's URL scheme", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  await deviceServices.openDeepLink({ pathname: "/outputs/1/chart", params: { fieldKey: "a&b" } });

  expect(openURL).toHaveBeenCalledWith("rondel:///outputs/1/chart?fieldKey=a%26b");
});
