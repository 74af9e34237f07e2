import { Portal } from "@gorhom/portal";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "@/components";
import { CodeEntry } from "./CodeEntry";
import { Scanner } from "./Scanner";
import { useBackButton } from "./useBackButton";

/** An icon button, for a field's `trailing`, that reads one code with the camera. */
export function ScanButton({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation("scan");
  const [isOpen, setIsOpen] = useState(false);
  const closeScanner = () => setIsOpen(false);
  useBackButton(isOpen, closeScanner);

  function openScanner() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptCode(text: string) {
    closeScanner();
    onScan(text);
  }

  return (
    <>
      <IconButton icon={ScanLine} label={t("scanCode")} color="primary" onPress={openScanner} />
      {isOpen && (
        <Portal>
          <View role="dialog" aria-modal aria-label={t("scanCode")} style={StyleSheet.absoluteFill}>
            <Scanner onScan={acceptCode} onClose={closeScanner}>
              <CodeEntry label={t("code")} onSubmit={acceptCode} />
            </Scanner>
          </View>
        </Portal>
      )}
    </>
  );
}
