import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useApiQuery, type Home } from "@/api";
import { HeaderButton, NoteRow, QueryPlaceholder, ScrollScreen, Section, Text } from "@/components";
import { MyNodesSection } from "@/features/planHub";
import { getFirstName, getInitials, joinDetails, useDates } from "@/formatting";
import { useCurrentUser } from "@/session";
import { IndicatorSection } from "./IndicatorSection";
import { ModuleTiles } from "./ModuleTiles";
import { PendingActionRow } from "./PendingActionRow";
import { SetupChecklist } from "./SetupChecklist";

const maxPendingActionRows = 3;

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 18) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

export function HomeScreen() {
  const { t } = useTranslation("home");
  const dates = useDates();
  const { displayName, departmentName, organisation } = useCurrentUser();
  const query = useApiQuery("getHome", undefined);
  const home = query.data;

  return (
    <ScrollScreen
      isTab
      title={t(`greeting.${getDayPeriod(dates.currentHour)}`, { name: getFirstName(displayName) })}
      subtitle={joinDetails(
        departmentName ?? organisation?.name,
        dates.formatWeekdayDate(dates.today),
      )}
      actions={<HeaderActions displayName={displayName} />}
      query={query}
    >
      {home ? (
        <>
          <ModuleTiles home={home} />
          {home.setupChecklist && <SetupChecklist steps={home.setupChecklist} />}
          {home.pendingActionCount === 0 && home.openNodeCount > 0 ? (
            <MyNodesSection />
          ) : (
            <YourTurnSection home={home} />
          )}
          <IndicatorSection />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollScreen>
  );
}

function HeaderActions({ displayName }: { displayName: string }) {
  const { t } = useTranslation("home");
  return (
    <View className="flex-row gap-2 pr-2">
      <HeaderButton
        icon={ScanLine}
        label={t("scan")}
        className="bg-surface/20"
        onPress={() => router.push("/scan")}
      />
      <Pressable
        role="button"
        aria-label={t("profile")}
        onPress={() => router.push("/profile")}
        className="h-11 w-11 items-center justify-center rounded-full bg-surface/20 active:opacity-60"
      >
        <Text weight="semibold" color="surface" maxFontSizeMultiplier={1.2}>
          {getInitials(displayName)}
        </Text>
      </Pressable>
    </View>
  );
}

function YourTurnSection({ home }: { home: Home }) {
  const { t } = useTranslation(["home", "common"]);
  const count = home.pendingActionCount;
  return (
    <Section
      title={t("yourTurn.title")}
      action={
        count > maxPendingActionRows && {
          label: t("common:seeAllCount", { count }),
          onPress: () => router.push("/your-turn"),
        }
      }
    >
      {count === 0 && <NoteRow text={t("yourTurn.empty")} />}
      {home.pendingActions.slice(0, maxPendingActionRows).map((action) => (
        <PendingActionRow key={action.refId} action={action} />
      ))}
    </Section>
  );
}
