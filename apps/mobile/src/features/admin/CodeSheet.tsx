import * as Clipboard from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { Button, InlineMessage, Sheet, Text, useAction, type ButtonProps } from "@/components";

export type CodeSheetProps = {
  title: string;
  message: string;
  warning?: string | false;
  code: string;
  /** The message for the share sheet, which includes the code. */
  shareText: string;
  extraAction?: ButtonProps;
  onClose: () => void;
};

/** Shows a single-use code, which the server returns only once. */
export function CodeSheet(props: CodeSheetProps) {
  const { title, message, warning, code, shareText, extraAction, onClose } = props;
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
        <View className="flex-row flex-wrap gap-3">
          <Button
            className="grow"
            variant="secondary"
            icon={isCopied ? Check : Copy}
            label={t(isCopied ? "code.copied" : "code.copy")}
            onPress={() => action.run(() => Clipboard.setStringAsync(code).then(setIsCopied))}
          />
          <Button
            className="grow"
            variant="secondary"
            icon={Share2}
            label={t("code.share")}
            onPress={() => action.run(() => Share.share({ message: shareText }))}
          />
        </View>
        {extraAction && <Button variant="secondary" {...extraAction} />}
        <Button label={t("common:done")} onPress={onClose} />
      </View>
    </Sheet>
  );
}
