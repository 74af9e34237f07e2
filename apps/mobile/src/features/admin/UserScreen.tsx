import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Pencil from "lucide-react-native/icons/pencil";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useIssuePasswordResetMutation,
  useUpdateUserMutation,
  type IssuedPasswordReset,
  type Query,
  type User,
  type UserAction,
} from "@/api";
import { ActionBar, Banner, ResourceGate, ScrollScreen, useAction, ValueRow } from "@/components";
import { History } from "@/features/history";
import { useDates } from "@/formatting";
import { useIsAllowed } from "@/session";
import { CodeSheet } from "./CodeSheet";
import { OpenWorkSection } from "./OpenWorkSection";

export function UserScreen() {
  const { t } = useTranslation("admin");
  return (
    <ResourceGate operationId="getUser" title={t("users.user")}>
      {(user, query) => <UserDetail user={user} query={query} />}
    </ResourceGate>
  );
}

function UserDetail({ user, query }: { user: User; query: Query<User> }) {
  const { t } = useTranslation(["admin", "common"]);
  const dates = useDates();
  const { id, version, displayName: name } = user;
  const canViewActivity = useIsAllowed("listOpenWork");
  const [updateUser] = useUpdateUserMutation();
  const [issuePasswordReset] = useIssuePasswordResetMutation();
  const [passwordReset, setPasswordReset] = useState<IssuedPasswordReset>();
  const action = useAction();

  const isAllowed = (userAction: UserAction) => user.allowedActions.includes(userAction);
  const setActive = (active: boolean) =>
    updateUser({ id, userPatch: { version, active } }).unwrap();

  const editAction = isAllowed("edit") && {
    label: t("users.edit"),
    icon: Pencil,
    onPress: () => router.push(`/admin/users/${id}/edit`),
  };
  const reactivateAction = isAllowed("reactivate") && {
    label: t("users.reactivate"),
    isLoading: action.isRunning,
    onPress: () =>
      action.run(() => setActive(true), { successMessage: t("users.reactivated", { name }) }),
  };
  const resetAction = isAllowed("resetPassword") && {
    label: t("users.issueResetCode"),
    icon: KeyRound,
    onPress: () => action.run(() => issuePasswordReset({ id }).unwrap().then(setPasswordReset)),
  };
  const deactivateAction = isAllowed("deactivate") && {
    label: t("users.deactivate"),
    icon: UserX,
    isDestructive: true,
    onPress: () =>
      action.run(() => setActive(false), {
        confirmation: {
          title: t("users.deactivateQuestion", { name }),
          message: t("users.deactivateMessage"),
          confirmLabel: t("users.deactivateConfirm"),
          isDestructive: true,
        },
      }),
  };
  const primaryAction = reactivateAction || editAction;

  return (
    <ScrollScreen
      title={name}
      subtitle={t("users.user")}
      query={query}
      menu={[reactivateAction && editAction, resetAction, deactivateAction]}
      toolbar={!user.active && <Banner icon={UserX} text={t("users.deactivatedNotice")} />}
      footer={primaryAction && <ActionBar primary={primaryAction} />}
    >
      {user.email ? <ValueRow label={t("email")} value={user.email} /> : null}
      <ValueRow label={t("role")} value={t(`common:roles.${user.role}`)} />
      <ValueRow label={t("department")} value={user.departmentName ?? t("users.noDepartment")} />
      {canViewActivity && (
        <>
          <OpenWorkSection user={user} />
          <History refType="user" refId={id} />
        </>
      )}
      {passwordReset && (
        <CodeSheet
          title={t("users.resetCodeTitle")}
          message={t("users.resetCodeMessage", {
            name,
            time: dates.formatTime(passwordReset.expiresAt),
          })}
          code={passwordReset.code}
          shareText={t("users.resetCodeShareText", { code: passwordReset.code })}
          onClose={() => setPasswordReset(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
