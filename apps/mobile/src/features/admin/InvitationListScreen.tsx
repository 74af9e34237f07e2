import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import MailPlus from "lucide-react-native/icons/mail-plus";
import Send from "lucide-react-native/icons/send";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  usePagedList,
  useReissueInvitationMutation,
  useRevokeInvitationMutation,
  type Invitation,
  type IssuedInvitation,
} from "@/api";
import {
  ActionSheet,
  Chip,
  IconTile,
  ListScreen,
  Row,
  useAction,
  useSearch,
  type MenuAction,
} from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { useIsAllowed } from "@/session";
import { InvitationCodeSheet } from "./InvitationCodeSheet";

export function InvitationListScreen() {
  const { t } = useTranslation("admin");
  const search = useSearch();
  const invitations = usePagedList("listInvitations", { query: search.query });
  const canCreate = useIsAllowed("createInvitation");
  const [reissueInvitation] = useReissueInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [selected, setSelected] = useState<Invitation>();
  const [reissued, setReissued] = useState<IssuedInvitation>();
  const action = useAction();

  const getMenuActions = ({ id, email }: Invitation): MenuAction[] => [
    {
      label: t("invitations.reissue"),
      icon: Send,
      onPress: () => action.run(() => reissueInvitation({ id }).unwrap().then(setReissued)),
    },
    {
      label: t("invitations.revoke"),
      icon: Trash,
      isDestructive: true,
      onPress: () =>
        action.run(() => revokeInvitation({ id }).unwrap(), {
          confirmation: {
            title: t("invitations.revokeQuestion"),
            message: t("invitations.revokeMessage", { email }),
            confirmLabel: t("invitations.revokeConfirm"),
            isDestructive: true,
          },
          successMessage: t("invitations.revoked"),
        }),
    },
  ];

  return (
    <>
      <ListScreen
        title={t("invitations.title")}
        subtitle={t("title")}
        query={invitations}
        search={search}
        create={
          canCreate && {
            label: t("invitations.new"),
            onPress: () => router.push("/admin/invitations/new"),
          }
        }
        empty={{
          icon: MailPlus,
          title: t("invitations.emptyTitle"),
          message: t("invitations.emptyMessage"),
        }}
        renderItem={(invitation) => (
          <InvitationRow invitation={invitation} onPress={() => setSelected(invitation)} />
        )}
      />
      {selected && (
        <ActionSheet
          title={selected.email}
          actions={getMenuActions(selected)}
          onClose={() => setSelected(undefined)}
        />
      )}
      {reissued && (
        <InvitationCodeSheet invitation={reissued} onClose={() => setReissued(undefined)} />
      )}
    </>
  );
}

function InvitationRow({ invitation, onPress }: { invitation: Invitation; onPress: () => void }) {
  const { t } = useTranslation(["admin", "common"]);
  const dates = useDates();
  const { email, role, departmentName, isExpired, expiresAt } = invitation;
  const date = dates.formatDate(dates.toLocalDate(expiresAt));
  return (
    <Row
      leading={<IconTile icon={Mail} tone={isExpired ? "neutral" : "info"} />}
      title={email}
      subtitle={joinDetails(
        t(`common:roles.${role}`),
        departmentName,
        !isExpired && t("invitations.expires", { date }),
      )}
      trailing={isExpired && <Chip tone="danger" label={t("invitations.expired")} />}
      onPress={onPress}
    />
  );
}
