import { router } from "expo-router";
import Boxes from "lucide-react-native/icons/boxes";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { HeaderButton, IconTile, Row, ScrollScreen, Section } from "@/components";
import { useCurrentUser } from "@/session";
import { MyNodesSection } from "./MyNodesSection";
import { MyProjectsSection } from "./MyProjectsSection";
import { UnassignedBanner } from "./UnassignedBanner";

const links = [
  { name: "projects", path: "/projects", icon: ClipboardList },
  { name: "teamBoard", path: "/team-board", icon: Users },
  { name: "outputs", path: "/outputs", icon: FileText },
  { name: "manufacturing", path: "/manufacturing", icon: Boxes },
] as const;

export function PlanScreen() {
  const { t } = useTranslation(["planHub", "common"]);
  const user = useCurrentUser();
  const projects = usePagedList("listProjects", { scope: "mine" });

  return (
    <ScrollScreen
      isTab
      title={t("common:tabs.plan")}
      subtitle={user.departmentName ?? user.organisation?.name}
      query={projects}
      actions={
        <HeaderButton
          className="mr-2 bg-surface/20"
          icon={Search}
          label={t("searchProjects")}
          onPress={() => router.push("/projects?scope=team&search=true")}
        />
      }
      toolbar={<UnassignedBanner />}
    >
      <MyProjectsSection query={projects} />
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
