import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { passTime } from "./renderApp";

/** Runs a router call, or any other event from outside React, and lets the navigators settle. */
export async function runNavigation(navigate: () => void) {
  act(navigate);
  await passTime(0);
}

/** Call it at the top of a test file. It returns the function that presses Android's back button. */
export function mockBackButton() {
  let handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

  beforeEach(() => {
    handlers = [];
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_name, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });

  // Android calls the newest handler first, until one returns true.
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  return () => runNavigation(() => void handlers.some((handler) => handler(event)));
}
