import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePagedList } from "@/api";
import { ListScreen, type PickedItem } from "@/components";
import { useCurrentUser } from "@/session";
import { ChangeDepartmentButton } from "./ChangeDepartmentButton";
import { TeamMemberCard } from "./TeamMemberCard";

export function TeamBoardScreen() {
  const { t } = useTranslation("projects");
  const user = useCurrentUser();
  const [department, setDepartment] = useState<PickedItem>();
  const departmentId = department?.id ?? user.departmentId;
  const members = usePagedList("getTeamBoard", { departmentId });

  return (
    <ListScreen
      title={t("teamBoard.title")}
      subtitle={department?.label ?? user.departmentName ?? t("teamBoard.allDepartments")}
      query={members}
      getKey={(member) => member.user.id}
      actions={<ChangeDepartmentButton selectedId={departmentId} onPick={setDepartment} />}
      listHeader={!!members.data?.length && <View className="h-1" />}
      empty={{
        icon: Users,
        title: t("teamBoard.emptyTitle"),
        message: t("teamBoard.emptyMessage"),
      }}
      renderItem={(member) => <TeamMemberCard member={member} />}
    />
  );
}
