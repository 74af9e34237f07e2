import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { User } from "@/api";
import { Avatar, Chip, Row } from "@/components";
import { joinDetails } from "@/formatting";

export function UserRow({ user, hidesDepartment }: { user: User; hidesDepartment?: boolean }) {
  const { t } = useTranslation(["admin", "common"]);
  return (
    <Row
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={joinDetails(
        t(`common:roles.${user.role}`),
        !hidesDepartment && user.departmentName,
      )}
      trailing={!user.active && <Chip label={t("users.deactivated")} />}
      onPress={() => router.push(`/admin/users/${user.id}`)}
    />
  );
}
