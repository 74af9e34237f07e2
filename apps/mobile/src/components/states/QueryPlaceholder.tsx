import CircleAlert from "lucide-react-native/icons/circle-alert";
import EyeOff from "lucide-react-native/icons/eye-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isAccessError, type ApiError, type Query } from "@/api";
import { Text } from "../Text";
import { TextButton } from "../TextButton";
import { EmptyState } from "./EmptyState";
import { SkeletonRows } from "./SkeletonRows";

function useFailureMessage(error: ApiError | undefined) {
  const { t } = useTranslation();
  return error?.code === "offline" ? t("states.nothingStoredMessage") : (error?.message ?? "");
}

/** Fills a screen whose query has no data: loading, offline, not found or failed. */
export function QueryPlaceholder({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = query;
  const message = useFailureMessage(error);
  if (!error) return <SkeletonRows />;
  if (isAccessError(error)) {
    return <EmptyState icon={EyeOff} title={t("states.notAvailable")} message={message} />;
  }
  const isOffline = error.code === "offline";
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? "states.nothingStored" : "states.loadFailed")}
      message={message}
      action={{ label: t("retry"), isLoading: isFetching, onPress: () => void refetch() }}
    />
  );
}

type QueryContentProps<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** Renders one section of a screen from a query of its own, with compact states. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const message = useFailureMessage(query.error);
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <SkeletonRows rowCount={2} />;
  return (
    <View className="flex-row items-center gap-3 bg-surface px-4 py-2">
      <Text color="secondary" className="flex-1">
        {message}
      </Text>
      <TextButton label={t("retry")} onPress={() => void query.refetch()} />
    </View>
  );
}
