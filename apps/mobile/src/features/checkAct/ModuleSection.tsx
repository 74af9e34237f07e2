import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, Section, type IconComponent } from "@/components";
import { ChartPickerSheet } from "@/features/controlCharts";
import { useIsAllowed } from "@/session";

type ModuleName = "quality" | "research" | "charts" | "monitoring";

export function ModuleSection() {
  const { t } = useTranslation("checkAct", { keyPrefix: "improve" });
  const canListTopics = useIsAllowed("listTopics");
  const canMonitor = useIsAllowed("listMemberWorkloads");
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const renderRow = (name: ModuleName, icon: IconComponent, onPress: () => void) => (
    <Row
      title={t(name)}
      subtitle={t(`${name}Hint`)}
      leading={<IconTile icon={icon} />}
      onPress={onPress}
    />
  );

  return (
    <Section title={t("title")}>
      {canListTopics && (
        <>
          {renderRow("quality", Lightbulb, () => router.push("/topics?module=quality_improvement"))}
          {renderRow("research", FlaskConical, () => router.push("/topics?module=rd_improvement"))}
        </>
      )}
      {renderRow("charts", ChartLine, () => setIsPickerOpen(true))}
      {canMonitor && renderRow("monitoring", Users, () => router.push("/monitoring"))}
      {isPickerOpen && <ChartPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </Section>
  );
}
