import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FieldFrame, IconButton, Input } from "@/components";

type CodeEntryProps = { label: string; onSubmit: (text: string) => void };

/**
 * Takes a typed code. It holds the focus for a keyboard-wedge scanner, and opens the on-screen
 * keyboard, which would cover the camera image, only once it is touched.
 */
export function CodeEntry({ label, onSubmit }: CodeEntryProps) {
  const { t } = useTranslation("scan");
  const [text, setText] = useState("");
  const [isTouched, setIsTouched] = useState(false);

  function submitCode(code: string) {
    if (code.trim() === "") return;
    setText("");
    onSubmit(code.trim());
  }

  return (
    <FieldFrame label={label}>
      <Input
        aria-label={label}
        placeholder={t("codePlaceholder")}
        className="min-h-14"
        value={text}
        onChangeText={setText}
        // A scanner types faster than React renders, so the event has the complete text.
        onSubmitEditing={(event) => submitCode(event.nativeEvent.text)}
        submitBehavior="submit"
        autoFocus
        showSoftInputOnFocus={isTouched}
        onPressIn={() => setIsTouched(true)}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={ArrowRight}
            label={t("useCode")}
            color="primary"
            className="mr-1"
            isDisabled={text.trim() === ""}
            onPress={() => submitCode(text)}
          />
        }
      />
    </FieldFrame>
  );
}
