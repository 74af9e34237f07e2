import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { prepareBarcodeReader } from "./services/barcodeReader";
import { devServices } from "./services/devServices";

prepareBarcodeReader();
registerRootComponent(() => <App services={devServices} />);
