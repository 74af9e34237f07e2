import { useTranslation } from "react-i18next";
import type { DepartmentPerformance } from "@/api";
import { Row, Section, Text } from "@/components";
import { openNodeList } from "@/features/projects";
import { formatNumber } from "@/formatting";
import { formatPercent } from "./formatPercent";

/** The selected department's figures. Each opens the nodes that it counts. */
export function DepartmentFigures({ department }: { department: DepartmentPerformance }) {
  const { t } = useTranslation("monitoring");
  const { departmentId, memberCount, participantCount, dueCount, onTimeCount } = department;
  const { assignedCount, completedCount, overdueCount } = department;
  const openCount = assignedCount - completedCount;
  const figures = [
    {
      title: t("participation"),
      subtitle:
        memberCount > 0
          ? t("participationDetail", { participantCount, count: memberCount })
          : t("noMembers"),
      value: formatPercent(department.participationPercent),
      status: "all",
    },
    {
      title: t("performance"),
      subtitle:
        dueCount > 0 ? t("performanceDetail", { onTimeCount, count: dueCount }) : t("nothingDue"),
      value: formatPercent(department.performancePercent),
      status: "due",
    },
    {
      title: t("overdueNodes"),
      subtitle: openCount > 0 ? t("overdueDetail", { count: openCount }) : t("nothingOpen"),
      value: formatNumber(overdueCount),
      status: "overdue",
    },
  ] as const;

  return (
    <Section title={department.departmentName}>
      {figures.map(({ title, subtitle, value, status }) => (
        <Row
          key={status}
          hasChevron
          title={title}
          subtitle={subtitle}
          trailing={
            <Text
              variant="title"
              color={status === "overdue" && overdueCount > 0 ? "danger" : "text"}
            >
              {value}
            </Text>
          }
          onPress={() => openNodeList({ departmentId }, status)}
        />
      ))}
    </Section>
  );
}
