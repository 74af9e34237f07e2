import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from "expo-camera";
import * as Haptics from "expo-haptics";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

/** After a pause the last label is usually still in view, so its code is ignored for this long. */
const repeatDelayMs = 3000;

const scannerSettings: BarcodeSettings = {
  barcodeTypes: [
    "qr",
    "datamatrix",
    "code128",
    "code39",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
  ],
};

type BarcodeCameraProps = {
  isPaused: boolean;
  isTorchOn: boolean;
  /** Called once per read. The next read follows only after isPaused has been true. */
  onScan: (text: string) => void;
  onError: () => void;
};

export function BarcodeCamera({ isPaused, isTorchOn, onScan, onError }: BarcodeCameraProps) {
  const lastText = useRef<string>(undefined);
  const resumedAt = useRef(0);
  // Further frames arrive before React has rendered the pause.
  const hasRead = useRef(false);

  useEffect(() => {
    hasRead.current = isPaused;
    resumedAt.current = Date.now();
  }, [isPaused]);

  function handleRead({ data }: BarcodeScanningResult) {
    const isRepeat = data === lastText.current && Date.now() - resumedAt.current < repeatDelayMs;
    if (hasRead.current || isRepeat || !data) return;
    hasRead.current = true;
    lastText.current = data;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onScan(data);
  }

  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={scannerSettings}
      onBarcodeScanned={isPaused ? undefined : handleRead}
      onMountError={onError}
    />
  );
}
