import "@expo/metro-runtime";
import "./browser.css";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "@/App";
import { devServices } from "./services/devServices";

function startApp() {
  registerRootComponent(() => <App services={devServices} />);
}

if (Platform.OS === "web") {
  // The import is dynamic because the module needs browser globals as soon as it is evaluated.
  void import("./services/browserBarcodeReader").then(({ prepareBarcodeReader }) => {
    prepareBarcodeReader();
    startApp();
  });
} else {
  startApp();
}
