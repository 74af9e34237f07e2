import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery, type Department } from "@/api";
import { Pills, QueryContent, ScrollScreen } from "@/components";
import { DepartmentFilter } from "./DepartmentFilter";
import { ModuleSection } from "./ModuleSection";
import { ParetoSection } from "./ParetoSection";
import { ReviewSection } from "./ReviewSection";
import { ViolationSection } from "./ViolationSection";
import { YieldCard } from "./YieldCard";

const defaultDayCount = 30;
const dayCounts = [7, defaultDayCount, 90];

export function CheckActScreen() {
  const { t } = useTranslation("checkAct");
  const [dayCount, setDayCount] = useState(defaultDayCount);
  const [department, setDepartment] = useState<Department>();
  const query = useApiQuery("getQualityOverview", { dayCount, departmentId: department?.id });
  const overview = query.data;
  return (
    <ScrollScreen
      isTab
      query={query}
      title={t("title")}
      subtitle={department?.name ?? t("allDepartments")}
      actions={<DepartmentFilter value={department} onChange={setDepartment} />}
      toolbar={
        <Pills
          options={dayCounts.map((count) => ({ value: count, label: t("dayCount", { count }) }))}
          value={dayCount}
          onChange={setDayCount}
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
