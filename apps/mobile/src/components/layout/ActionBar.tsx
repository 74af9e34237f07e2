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
        {/* Buttons that do not fit side by side stack, with the main action on top. */}
        <View className="flex-row flex-wrap-reverse gap-x-3 gap-y-2">
          {secondary && <Button variant="secondary" className="shrink grow" {...secondary} />}
          <Button className="shrink grow-[100]" isDisabled={!!disabledReason} {...primary} />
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
