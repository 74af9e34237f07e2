import { router } from "expo-router";
import Boxes from "lucide-react-native/icons/boxes";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { skipToken, usePagedList } from "@/api";
import { HeaderButton, IconTile, Row, ScrollScreen, Section } from "@/components";
import { useCurrentUser, useIsAllowed } from "@/session";
import { MyNodesSection } from "./MyNodesSection";
import { ProjectSection } from "./ProjectSection";
import { UnassignedBanner } from "./UnassignedBanner";

export function PlanScreen() {
  const { t } = useTranslation(["planHub", "common"]);
  const user = useCurrentUser();
  const myProjects = usePagedList("listProjects", { scope: "mine" });
  const teamProjects = usePagedList(
    "listProjects",
    myProjects.data?.length === 0 ? { scope: "team" } : skipToken,
  );
  // A manager or head often follows projects without being in any.
  const scope = teamProjects.data?.length ? "team" : "mine";
  const links = [
    { name: "projects", path: `/projects?scope=${scope}`, icon: ClipboardList },
    { name: "teamBoard", path: "/team-board", icon: Users },
    { name: "outputs", path: "/outputs", icon: FileText },
    { name: "manufacturing", path: "/manufacturing", icon: Boxes },
  ] as const;

  return (
    <ScrollScreen
      isTab
      title={t("common:tabs.plan")}
      subtitle={user.departmentName ?? user.organisation?.name}
      query={myProjects}
      actions={<HeaderActions />}
      toolbar={<UnassignedBanner />}
    >
      <ProjectSection scope={scope} query={scope === "team" ? teamProjects : myProjects} />
      <MyNodesSection />
      <Section title={t("planning")}>
        {links.map(({ name, path, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`links.${name}.title`)}
            subtitle={t(`links.${name}.subtitle`)}
            onPress={() => router.push(path)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}

function HeaderActions() {
  const { t } = useTranslation("planHub");
  const canCreate = useIsAllowed("createProject");
  return (
    <View className="flex-row gap-2 pr-2">
      <HeaderButton
        className="bg-surface/20"
        icon={Search}
        label={t("searchProjects")}
        onPress={() => router.push("/projects?scope=team&search=true")}
      />
      {canCreate && (
        <HeaderButton
          className="bg-surface/20"
          icon={Plus}
          label={t("newProject")}
          onPress={() => router.push("/projects/new")}
        />
      )}
    </View>
  );
}
