import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { ListScreen, Pills, useSearch } from "@/components";
import { useIsAllowed } from "@/session";
import { UserRow } from "./UserRow";

export function UserListScreen() {
  const { t } = useTranslation(["admin", "common"]);
  const search = useSearch();
  const [isActive, setIsActive] = useState<boolean>();
  const users = usePagedList("listUsers", { query: search.query, active: isActive });
  const canInvite = useIsAllowed("createInvitation");

  return (
    <ListScreen
      title={t("users.title")}
      subtitle={t("title")}
      query={users}
      search={search}
      isFiltered={isActive !== undefined}
      toolbar={
        <Pills
          value={isActive}
          onChange={setIsActive}
          options={[
            { value: undefined, label: t("common:all") },
            { value: true, label: t("users.active") },
            { value: false, label: t("users.deactivated") },
          ]}
        />
      }
      create={
        canInvite && {
          label: t("invitations.new"),
          onPress: () => router.push("/admin/invitations/new"),
        }
      }
      empty={{ icon: Users, title: t("users.emptyTitle"), message: t("users.emptyMessage") }}
      renderItem={(user) => <UserRow user={user} />}
    />
  );
}
