import { router } from "expo-router";
import Calculator from "lucide-react-native/icons/calculator";
import ListTree from "lucide-react-native/icons/list-tree";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { useApiQuery, type MrpRun, type PlanLineType } from "@/api";
import { IconTile, Row, ScrollScreen, Section, Text } from "@/components";
import { useDates } from "@/formatting";
import { planTypes } from "./plans/planTypes";

export function ManufacturingScreen() {
  const { t } = useTranslation(["manufacturing", "common"]);
  const runs = useApiQuery("listMrpRuns", undefined);
  const latestRun = runs.data?.items[0];
  return (
    <ScrollScreen title={t("title")} subtitle={t("common:tabs.plan")} query={runs}>
      <Section title={t("hub.demand")}>
        <PlanRow type="sop" />
        <PlanRow type="forecast" />
      </Section>
      <Section title={t("hub.supply")}>
        <PlanRow type="mps" />
        <Row
          leading={<IconTile icon={Calculator} />}
          title={t("mrp.title")}
          subtitle={latestRun ? <RunSummary run={latestRun} /> : t("mrp.description")}
          onPress={() => router.push("/mrp")}
        />
        <PlanRow type="mrp" />
      </Section>
      <Section title={t("hub.structure")}>
        <Row
          leading={<IconTile icon={Package} />}
          title={t("hub.materials")}
          subtitle={t("hub.materialsDescription")}
          onPress={() => router.push("/materials")}
        />
        <Row
          leading={<IconTile icon={ListTree} />}
          title={t("boms.title")}
          subtitle={t("boms.description")}
          onPress={() => router.push("/boms")}
        />
      </Section>
    </ScrollScreen>
  );
}

function RunSummary({ run: { shortageCount, isStale, createdAt } }: { run: MrpRun }) {
  const { t } = useTranslation("manufacturing");
  const dates = useDates();
  return (
    <>
      {`${t("mrp.abbreviation")}: `}
      <Text variant="caption" weight="medium" color={shortageCount > 0 ? "danger" : "success"}>
        {t("mrp.shortageCount", { count: shortageCount })}
      </Text>
      {` · ${isStale ? t("hub.outOfDate") : dates.formatAge(createdAt)}`}
    </>
  );
}

function PlanRow({ type }: { type: PlanLineType }) {
  const { t } = useTranslation("manufacturing");
  return (
    <Row
      leading={<IconTile icon={planTypes[type].icon} />}
      title={t(`plans.${type}.title`)}
      subtitle={t(`plans.${type}.description`)}
      onPress={() => router.push(`/plans/${type}`)}
    />
  );
}
