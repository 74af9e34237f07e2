import { useTranslation } from "react-i18next";
import type { FieldValues } from "react-hook-form";
import { usePagedList, type ListUsersApiArg, type User, type UserSummary } from "@/api";
import {
  Avatar,
  PickerField,
  type PickedItem,
  type PickerFieldProps,
  type PickerSource,
} from "@/components";
import { joinDetails } from "@/formatting";

export type UserFilter = Pick<ListUsersApiArg, "departmentId" | "role" | "excludedRole">;

export function toPickedUser(user: Pick<UserSummary, "id" | "displayName">): PickedItem {
  return { id: user.id, label: user.displayName };
}

/** The active users, for a PickerField or PickerSheet. */
export function useUserSource(filter: UserFilter = {}): PickerSource<User> {
  const { t } = useTranslation(["directory", "common"]);
  return {
    useItems: function useUsers(query) {
      return usePagedList("listUsers", { ...filter, active: true, query });
    },
    toOption: (user) => ({
      ...toPickedUser(user),
      description: joinDetails(t(`common:roles.${user.role}`), user.departmentName),
      leading: <Avatar user={user} />,
    }),
    emptyText: t("noUsers"),
  };
}

export function UserField<Values extends FieldValues, Output>({
  filter,
  ...field
}: PickerFieldProps<Values, Output> & { filter?: UserFilter }) {
  return <PickerField {...field} source={useUserSource(filter)} />;
}
