import { daysInWeek } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery, type Department } from "@/api";
import { Pills, QueryContent, ScrollScreen } from "@/components";
import { ScopeButton } from "./ScopeButton";
import { ModuleSection } from "./ModuleSection";
import { ParetoSection } from "./ParetoSection";
import { ReviewSection } from "./ReviewSection";
import { ViolationSection } from "./ViolationSection";
import { YieldCard } from "./YieldCard";

const defaultWeekCount = 4;
const weekCounts = [1, defaultWeekCount, 13];

export function CheckActScreen() {
  const { t } = useTranslation("checkAct");
  const [weekCount, setWeekCount] = useState(defaultWeekCount);
  const dayCount = weekCount * daysInWeek;
  const [department, setDepartment] = useState<Department>();
  const query = useApiQuery("getQualityOverview", { dayCount, departmentId: department?.id });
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
      <QueryContent query={query}>
        {(data) => <YieldCard key={dayCount} overview={data} />}
      </QueryContent>
      <ModuleSection />
      {overview && (
        <>
          <ReviewSection overview={overview} departmentId={department?.id} />
          <ViolationSection violations={overview.violatingFields} />
          <ParetoSection items={overview.pareto} firstDate={overview.days[0]?.date} />
        </>
      )}
    </ScrollScreen>
  );
}
