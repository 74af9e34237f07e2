import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardForm, Logo, SafeArea, Text, type TextProps } from "@/components";

type BrandedScreenProps = PropsWithChildren<{
  title: string;
  titleVariant?: TextProps["variant"];
  subtitle: string;
  /** A caption and its button at the bottom edge. */
  footer?: ReactNode;
}>;

/** The white frame with the logo, for the screens that start a stack outside the organisation. */
export function BrandedScreen(props: BrandedScreenProps) {
  const { title, titleVariant = "figure", subtitle, footer, children } = props;
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-surface">
      {isFocused && <StatusBar style="dark" />}
      <KeyboardForm>
        <SafeArea edge="both" className="grow px-8">
          <View className="grow justify-center gap-4 py-8">
            <View className="mb-6 items-center gap-2">
              <Logo />
              <Text role="heading" variant={titleVariant} className="text-center" numberOfLines={4}>
                {title}
              </Text>
              <Text variant="control" color="secondary" className="text-center">
                {subtitle}
              </Text>
            </View>
            {children}
          </View>
          <View className="flex-row flex-wrap items-center justify-center gap-x-1 pb-4">
            {footer}
          </View>
        </SafeArea>
      </KeyboardForm>
    </View>
  );
}
