import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import type { Query } from "@/api";
import { Header, type HeaderProps } from "./Header";
import { SyncBanner } from "./SyncBanner";

export type ScreenProps = HeaderProps & {
  /** Fixed under the header: Pills or a Banner. */
  toolbar?: ReactNode;
  /** An ActionBar. */
  footer?: ReactNode;
};

/** The frame of every screen. `query` gives the offline banner the age of the data. */
export function Screen({
  toolbar,
  footer,
  query,
  children,
  ...header
}: PropsWithChildren<ScreenProps & { query?: Query<unknown> }>) {
  return (
    <View className="flex-1 bg-screen">
      <Header {...header} />
      <SyncBanner query={query} />
      {toolbar}
      <View className="flex-1">{children}</View>
      {footer}
    </View>
  );
}
