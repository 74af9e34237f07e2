import * as Clipboard from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, InlineMessage, Sheet, Text, useAction, type ButtonProps } from "@/components";

export type CodeSheetProps = {
  title: string;
  message: string;
  warning?: string | false;
  code: string;
  extraAction?: ButtonProps;
  onClose: () => void;
};

/** Shows a single-use code, which the server returns only once. */
export function CodeSheet({ title, message, warning, code, extraAction, onClose }: CodeSheetProps) {
  const { t } = useTranslation(["admin", "common"]);
  const [isCopied, setIsCopied] = useState(false);
  const action = useAction();
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-3 px-4">
        {warning && <InlineMessage tone="warning" text={warning} />}
        <Text color="neutral">{message}</Text>
        <View className="items-center gap-1 rounded-card border border-tint-border bg-tint px-2 py-4">
          <Text selectable variant="figure" color="primary" className="text-center">
            {code}
          </Text>
          <Text variant="caption" color="neutral">
            {t("code.shownOnce")}
          </Text>
        </View>
        <Button
          variant="secondary"
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? "code.copied" : "code.copy")}
          onPress={() => action.run(() => Clipboard.setStringAsync(code).then(setIsCopied))}
        />
        {extraAction && <Button variant="secondary" {...extraAction} />}
        <Button label={t("common:done")} onPress={onClose} />
      </View>
    </Sheet>
  );
}
