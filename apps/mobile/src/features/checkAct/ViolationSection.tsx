import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  skipToken,
  useApiQuery,
  type GetQualityOverviewApiArg,
  type QualityOverview,
  type ViolatingField,
} from "@/api";
import { QueryContent, Row, Section } from "@/components";
import { describeViolation, ViolationIcon } from "@/features/controlCharts";
import { joinDetails, useDates } from "@/formatting";

const maxViolatingFieldLimit = 500;

type ViolationSectionProps = { overview: QualityOverview; overviewArgs: GetQualityOverviewApiArg };

/** The overview holds only the latest signals. The others are requested on demand. */
export function ViolationSection({ overview, overviewArgs }: ViolationSectionProps) {
  const { t } = useTranslation(["checkAct", "common"]);
  const [isExpanded, setIsExpanded] = useState(false);
  const fullQuery = useApiQuery(
    "getQualityOverview",
    isExpanded ? { ...overviewArgs, violatingFieldLimit: maxViolatingFieldLimit } : skipToken,
  );
  const count = overview.violatingFieldCount;
  if (overview.violatingFields.length === 0) return null;
  const { violatingFields } = (isExpanded && fullQuery.data) || overview;
  return (
    <Section
      title={t("signals.title")}
      action={
        count > overview.violatingFields.length && {
          label: isExpanded ? t("signals.showFewer") : t("common:seeAllCount", { count }),
          onPress: () => setIsExpanded(!isExpanded),
        }
      }
    >
      {violatingFields.map((violation) => (
        <ViolationRow key={`${violation.outputId}/${violation.field.key}`} violation={violation} />
      ))}
      {isExpanded && <QueryContent query={fullQuery}>{() => null}</QueryContent>}
    </Section>
  );
}

function ViolationRow({ violation }: { violation: ViolatingField }) {
  const dates = useDates();
  const { outputId, outputTitle, field, enteredAt } = violation;
  return (
    <Row
      title={joinDetails(field.label, outputTitle)}
      subtitle={joinDetails(describeViolation(violation), dates.formatDateTime(enteredAt))}
      leading={<ViolationIcon violation={violation} />}
      onPress={() => router.push(`/outputs/${outputId}/chart?fieldKey=${field.key}`)}
    />
  );
}
