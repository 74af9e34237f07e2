import { daysInWeek } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery, type Department } from "@/api";
import { Pills, QueryContent, ScrollScreen, Section } from "@/components";
import { ModuleSection } from "./ModuleSection";
import { ParetoSection } from "./ParetoSection";
import { ReviewSection } from "./ReviewSection";
import { ScopeButton } from "./ScopeButton";
import { ViolationSection } from "./ViolationSection";
import { YieldCard } from "./YieldCard";

const defaultWeekCount = 4;
const weekCounts = [1, defaultWeekCount, 13];

export function CheckActScreen() {
  const { t } = useTranslation("checkAct");
  const [weekCount, setWeekCount] = useState(defaultWeekCount);
  const dayCount = weekCount * daysInWeek;
  const [department, setDepartment] = useState<Department>();
  const overviewArgs = { dayCount, departmentId: department?.id };
  const query = useApiQuery("getQualityOverview", overviewArgs);
  const overview = query.data;
  return (
    <ScrollScreen
      isTab
      query={query}
      title={t("title")}
      subtitle={department?.name ?? t("allDepartments")}
      actions={<ScopeButton value={department} onChange={setDepartment} />}
      toolbar={
        <Pills
          options={weekCounts.map((count) => ({ value: count, label: t("weekCount", { count }) }))}
          value={weekCount}
          onChange={setWeekCount}
        />
      }
    >
      {overview ? (
        <YieldCard key={dayCount} overview={overview} />
      ) : (
        <Section title={t("yield.title")}>
          <QueryContent query={query}>{() => null}</QueryContent>
        </Section>
      )}
      <ModuleSection />
      {overview && (
        <>
          <ReviewSection overview={overview} departmentId={department?.id} />
          <ViolationSection overview={overview} overviewArgs={overviewArgs} />
          <ParetoSection overview={overview} departmentId={department?.id} />
        </>
      )}
    </ScrollScreen>
  );
}
