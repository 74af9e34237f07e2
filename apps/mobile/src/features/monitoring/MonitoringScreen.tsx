import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { skipToken, useCompleteList, usePagedList } from "@/api";
import { ListScreen, QueryContent } from "@/components";
import { ChangeDepartmentButton } from "@/features/projects";
import { useCurrentUser, useIsAllowed } from "@/session";
import { DepartmentChart } from "./DepartmentChart";
import { DepartmentFigures } from "./DepartmentFigures";
import { MemberRow, MemberTableHeader } from "./MemberTable";

export function MonitoringScreen() {
  const { t } = useTranslation("monitoring");
  const user = useCurrentUser();
  const canCompare = useIsAllowed("listDepartmentPerformance");
  const departments = useCompleteList("listDepartmentPerformance", canCompare ? {} : skipToken);
  const [pickedId, setPickedId] = useState<string>();
  const departmentId = pickedId ?? user.departmentId ?? departments.data?.[0]?.departmentId;
  const department = departments.data?.find((item) => item.departmentId === departmentId);
  const members = usePagedList("listMemberWorkloads", { departmentId });

  return (
    <ListScreen
      title={t("title")}
      subtitle={department?.departmentName ?? user.departmentName}
      query={members}
      getKey={(member) => member.user.id}
      actions={
        <ChangeDepartmentButton selectedId={departmentId} onPick={({ id }) => setPickedId(id)} />
      }
      listHeader={
        <>
          {canCompare && members.error === undefined && !departments.data && (
            <QueryContent query={departments}>{() => null}</QueryContent>
          )}
          {departments.data && department && (
            <>
              <DepartmentChart
                departments={departments.data}
                selected={department}
                onSelect={setPickedId}
              />
              <DepartmentFigures department={department} />
            </>
          )}
          {!!members.data?.length && <MemberTableHeader />}
        </>
      }
      empty={{ icon: Users, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={(member) => <MemberRow member={member} />}
    />
  );
}
