import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../Button";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmSheetProps = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);

  // The question concerns the screen that asked it, which a deep link or a sign-out may replace.
  useEffect(() => {
    if (pathname !== initialPathname) onAnswer(false);
  }, [pathname, initialPathname, onAnswer]);

  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <View className="gap-3 px-4">
        <Text color="neutral" className="mb-2">
          {message}
        </Text>
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t("cancel")}
          onPress={() => onAnswer(false)}
        />
      </View>
    </Sheet>
  );
}
