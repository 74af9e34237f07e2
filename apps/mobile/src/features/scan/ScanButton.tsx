import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Overlay } from "@/components";
import { CodeEntry } from "./CodeEntry";
import { Scanner } from "./Scanner";

/** An icon button, for a field's `trailing`, that reads one code with the camera. */
export function ScanButton({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation("scan");
  const [isOpen, setIsOpen] = useState(false);
  const openScanner = () => setIsOpen(true);
  const closeScanner = () => setIsOpen(false);

  function acceptCode(text: string) {
    closeScanner();
    onScan(text);
  }

  return (
    <>
      <IconButton icon={ScanLine} label={t("scanCode")} color="primary" onPress={openScanner} />
      {isOpen && (
        <Overlay label={t("scanCode")} onClose={closeScanner}>
          <Scanner onScan={acceptCode} onClose={closeScanner}>
            <CodeEntry label={t("code")} onSubmit={acceptCode} />
          </Scanner>
        </Overlay>
      )}
    </>
  );
}
