import type { PropsWithChildren, ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import type { Query } from "@/api";
import { QueryPlaceholder } from "../states/QueryPlaceholder";
import { SafeArea } from "./SafeArea";
import { Screen, type ScreenProps } from "./Screen";
import { usePullToRefresh } from "./usePullToRefresh";

/** A screen whose content scrolls and can be pulled to refresh. */
export function ScrollScreen({
  children,
  ...screen
}: PropsWithChildren<ScreenProps & { query?: Query<unknown> }>) {
  const refresh = usePullToRefresh(screen.query);
  return (
    <Screen {...screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refresh} />}
      >
        {children}
        <ContentEnd {...screen} />
      </ScrollView>
    </Screen>
  );
}

/** The space after the last row, which includes the home bar unless something else covers it. */
export function ContentEnd({ isTab, footer }: Pick<ScreenProps, "isTab" | "footer">) {
  const spacer = <View className="h-6" />;
  return isTab || footer ? spacer : <SafeArea edge="bottom">{spacer}</SafeArea>;
}

type QueryGateProps<Data> = {
  query: Query<Data>;
  /** The header's title until the data is there. */
  title: string;
  isTab?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a detail or edit screen once its data is there, and every other state before that. */
export function QueryGate<Data>({ query, title, isTab, children }: QueryGateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollScreen title={title} isTab={isTab} query={query}>
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}
