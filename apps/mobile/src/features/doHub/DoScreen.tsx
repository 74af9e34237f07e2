import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useApiQuery } from "@/api";
import { HeaderButton, Icon, ScrollScreen, Text } from "@/components";
import { BoardsSection } from "@/features/boards";
import { useCurrentUser } from "@/session";
import { DailyWork } from "./DailyWork";

/** Not behind a QueryGate: every entry point works without the summary's figures. */
export function DoScreen() {
  const { t } = useTranslation(["doHub", "common"]);
  const { departmentName, organisation } = useCurrentUser();
  const summary = useApiQuery("getDoSummary", undefined);
  return (
    <ScrollScreen
      isTab
      title={t("common:tabs.do")}
      subtitle={departmentName ?? organisation?.name}
      query={summary}
      actions={
        <HeaderButton
          icon={Search}
          label={t("searchStock")}
          className="mr-2 bg-surface/20"
          onPress={() => router.push("/materials?search=open")}
        />
      }
    >
      <ScanCard />
      <BoardsSection />
      <DailyWork summary={summary.data} />
    </ScrollScreen>
  );
}

function ScanCard() {
  const { t } = useTranslation("doHub");
  return (
    <Pressable
      role="button"
      onPress={() => router.push("/scan")}
      className="mx-3 mt-3 flex-row items-center gap-3 rounded-card border border-tint-border bg-tint px-4 py-3.5 active:bg-info-soft"
    >
      <View className="h-12 w-12 items-center justify-center rounded-control bg-primary">
        <Icon icon={ScanLine} color="surface" size={26} />
      </View>
      <View className="flex-1">
        <Text variant="title" color="primary">
          {t("scan")}
        </Text>
        <Text variant="caption" color="neutral">
          {t("scanHint")}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary" />
    </Pressable>
  );
}
