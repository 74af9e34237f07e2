import { View } from "react-native";
import { Button, type ButtonProps } from "../Button";
import { InlineMessage } from "../InlineMessage";
import { Text } from "../Text";
import { SafeArea } from "./SafeArea";

type ActionBarProps = {
  primary: ButtonProps;
  secondary?: ButtonProps | false;
  /** Disables the main action and says why. */
  disabledReason?: string | false;
  errorMessage?: string;
};

/** The fixed footer that holds a screen's main action. */
export function ActionBar({ primary, secondary, disabledReason, errorMessage }: ActionBarProps) {
  return (
    <SafeArea edge="bottom" className="border-t border-border bg-surface">
      <View className="gap-2 px-4 py-3">
        {errorMessage ? <InlineMessage text={errorMessage} /> : null}
        <View className="flex-row gap-3">
          {secondary && <Button variant="secondary" {...secondary} />}
          <Button className="flex-1" isDisabled={!!disabledReason} {...primary} />
        </View>
        {disabledReason ? (
          <Text variant="caption" className="text-center">
            {disabledReason}
          </Text>
        ) : null}
      </View>
    </SafeArea>
  );
}
