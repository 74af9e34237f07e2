import "./theme/global.css";
import { ExpoRoot } from "expo-router";
import type { Services } from "./services/types";
import { AppProviders } from "./shell/AppProviders";

const routes = require.context("../app");

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
