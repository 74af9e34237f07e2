export const scanStrings = {
  title: "Scan",
  scanCode: "Scan a code",
  hint: "Point the camera at a QR code or barcode",
  torchOn: "Turn the torch on",
  torchOff: "Turn the torch off",
  code: "Code",
  codePlaceholder: "Type or scan",
  useCode: "Use this code",
  permissionTitle: "Scanning needs the camera",
  permissionMessage:
    "Rondel uses the camera to read the codes on labels. You can also enter a code below.",
  allowCamera: "Allow camera",
  openSettings: "Open Settings",
  failureTitle: "The camera did not start",
  failureMessage: "Close other apps that use it and try again, or enter a code below.",
} as const;
