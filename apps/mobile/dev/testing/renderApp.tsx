import { act, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import type { ReactElement } from "react";
import type { Me } from "@/api";
import { deviceServices } from "@/services/device";
import type { Services } from "@/services/types";
import { AppProviders } from "@/shell/AppProviders";
import type { InMemoryServer } from "../server/InMemoryServer";
import { TestPhone, testServerUrl } from "./TestPhone";

type RenderOptions = {
  path: string;
  /** Signs this user in first. Without it the app starts from what the phone has stored. */
  user?: Me;
  server?: InMemoryServer;
  /** Pass an earlier render's phone to restart the app on it. */
  phone?: TestPhone;
  services?: Partial<Services>;
  /** Further screens by route file, such as "(app)/example", for tests of shared components. */
  routes?: Record<string, () => ReactElement>;
};

/** Renders the whole app, with its real routes and device services, against the in-memory server. */
export async function renderApp({
  path,
  user,
  server,
  phone = new TestPhone(server),
  services,
  routes = {},
}: RenderOptions) {
  if (user) await phone.startSignedInStore(user);
  const testServices = {
    ...deviceServices,
    defaultServerUrl: testServerUrl,
    tokenStorage: phone.tokenStorage,
    ...services,
  };
  render(
    <AppProviders services={testServices}>
      <ExpoRoot context={getMockContext({ appDir: "./app", overrides: routes })} location={path} />
    </AppProviders>,
  );
  await passTime(0);
  return { phone, server: phone.server };
}

/** Advances Jest's fake clock and lets the app react. */
export async function passTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
