import Constants from "expo-constants";
import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Me } from "@/api";
import { IconTile, Row, ScrollScreen, Section, Text, ValueRow } from "@/components";
import { formatServerUrl, useSignOut } from "@/features/auth";
import { getInitials, joinDetails } from "@/formatting";
import { useQueueEntries } from "@/offline";
import { useCurrentUser, useIsAllowed } from "@/session";
import { useAppSelector } from "@/store/hooks";
import { SupportSection } from "./SupportSection";

export function ProfileScreen() {
  const { t } = useTranslation(["profile", "common"]);
  const user = useCurrentUser();
  const canAdminister = useIsAllowed("updateOrganisation");
  const entryCount = useQueueEntries().length;
  const serverUrl = useAppSelector((state) => state.session.serverUrl);
  const signOut = useSignOut();
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen title={t("title")} subtitle={user.organisation?.name}>
      <Identity user={user} />
      {user.role && <ValueRow label={t("role")} value={t(`common:roles.${user.role}`)} />}
      <ValueRow label={t("department")} value={user.departmentName ?? t("noDepartment")} />
      <SupportSection supportContact={user.organisation?.supportContact} />
      <Section title={t("account")}>
        {canAdminister && (
          <Row
            leading={<IconTile icon={Settings} />}
            title={t("admin")}
            subtitle={t("adminDescription")}
            onPress={() => router.push("/admin")}
          />
        )}
        <Row
          leading={<IconTile icon={CloudUpload} tone={entryCount > 0 ? "warning" : "info"} />}
          title={t("queue")}
          subtitle={entryCount > 0 ? t("queueCount", { count: entryCount }) : t("queueEmpty")}
          onPress={() => router.push("/queue")}
        />
        <Row
          leading={<IconTile icon={KeyRound} />}
          title={t("password.title")}
          onPress={() => router.push("/profile/password")}
        />
        <Row
          leading={<IconTile icon={LogOut} tone="danger" />}
          title={t("signOut")}
          hasChevron={false}
          onPress={signOut}
        />
      </Section>
      <Text variant="caption" className="px-4 pt-4 text-center">
        {joinDetails(version && t("version", { version }), formatServerUrl(serverUrl))}
      </Text>
    </ScrollScreen>
  );
}

function Identity({ user }: { user: Me }) {
  return (
    <View className="items-center border-b border-separator bg-surface px-4 py-5">
      <View
        aria-hidden
        className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-info-soft"
      >
        <Text variant="figure" weight="semibold" color="primary" maxFontSizeMultiplier={1}>
          {getInitials(user.displayName)}
        </Text>
      </View>
      <Text variant="title" className="text-center">
        {user.displayName}
      </Text>
      <Text selectable color="secondary" className="text-center">
        {user.email}
      </Text>
    </View>
  );
}
