import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { skipToken, useCompleteList } from "@/api";
import { ListScreen, QueryContent } from "@/components";
import { ChangeDepartmentButton } from "@/features/projects";
import { useCurrentUser, useIsAllowed } from "@/session";
import { DepartmentChart } from "./DepartmentChart";
import { DepartmentFigures } from "./DepartmentFigures";
import { MemberRow, MemberTableHeader, MemberTotals } from "./MemberTable";

export function MonitoringScreen() {
  const { t } = useTranslation("monitoring");
  const user = useCurrentUser();
  const canCompare = useIsAllowed("listDepartmentPerformance");
  const departments = useCompleteList("listDepartmentPerformance", canCompare ? {} : skipToken);
  const [pickedId, setPickedId] = useState<string>();
  const departmentId = pickedId ?? user.departmentId ?? departments.data?.[0]?.departmentId;
  const department = departments.data?.find((item) => item.departmentId === departmentId);
  // Without departmentId the server would list the whole plant until the departments have loaded.
  const isResolvingDepartment = canCompare && !departmentId && !departments.data;
  const members = useCompleteList(
    "listMemberWorkloads",
    isResolvingDepartment ? skipToken : { departmentId },
  );

  return (
    <ListScreen
      title={t("title")}
      subtitle={department?.departmentName ?? user.departmentName}
      query={isResolvingDepartment ? { ...departments, data: undefined } : members}
      getKey={(member) => member.user.id}
      actions={
        <ChangeDepartmentButton selectedId={departmentId} onPick={({ id }) => setPickedId(id)} />
      }
      listHeader={
        <>
          {canCompare && members.data && !departments.data && (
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
          {!canCompare && !!members.data?.length && <MemberTotals members={members.data} />}
          {!!members.data?.length && <MemberTableHeader />}
        </>
      }
      empty={{ icon: Users, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={(member) => <MemberRow member={member} />}
    />
  );
}
