import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { devServices } from "./services/devServices";

registerRootComponent(() => <App services={devServices} />);
