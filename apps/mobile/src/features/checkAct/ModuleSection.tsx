import { router } from "expo-router";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { IconTile, Row, Section } from "@/components";
import { useIsAllowed } from "@/session";

export function ModuleSection() {
  const { t } = useTranslation("checkAct", { keyPrefix: "improve" });
  const canListTopics = useIsAllowed("listTopics");
  const canMonitor = useIsAllowed("listMemberWorkloads");
  const modules = [
    {
      name: "quality",
      icon: Lightbulb,
      href: "/topics?module=quality_improvement",
      isAllowed: canListTopics,
    },
    {
      name: "research",
      icon: FlaskConical,
      href: "/topics?module=rd_improvement",
      isAllowed: canListTopics,
    },
    { name: "monitoring", icon: Users, href: "/monitoring", isAllowed: canMonitor },
  ] as const;
  return (
    <Section title={t("title")}>
      {modules
        .filter((module) => module.isAllowed)
        .map(({ name, icon, href }) => (
          <Row
            key={name}
            title={t(name)}
            subtitle={t(`${name}Hint`)}
            leading={<IconTile icon={icon} />}
            onPress={() => router.push(href)}
          />
        ))}
    </Section>
  );
}
