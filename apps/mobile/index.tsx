import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { deviceServices } from "./src/services/device";

registerRootComponent(() => <App services={deviceServices} />);
