import { useTranslation } from "react-i18next";
import { useAcceptInvitationMutation, zInvitationAcceptance } from "@/api";
import { FieldGroup, FormScreen, useAppForm } from "@/components";
import { signOut, startSession } from "@/session";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { CodeField, DisplayNameField, NewPasswordField } from "./fields";

/** Serves a signed-out visitor, and an account that is outside the organisation. */
export function AcceptInvitationScreen() {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const user = useAppSelector((state) => state.session.user);
  const [acceptInvitation] = useAcceptInvitationMutation();
  const form = useAppForm({
    schema: zInvitationAcceptance,
    defaultValues: { code: "", displayName: user?.displayName ?? "", password: "" },
    save: async (invitationAcceptance) => {
      const session = await acceptInvitation({ invitationAcceptance }).unwrap();
      // An invitation to another address starts another account, so the current tokens must go.
      if (user && user.id !== session.user.id) await dispatch(signOut());
      await dispatch(startSession(session));
    },
  });

  return (
    <FormScreen title={t("invitation.title")} form={form} submitLabel={t("invitation.submit")}>
      <FieldGroup>
        <CodeField
          control={form.control}
          name="code"
          label={t("invitation.code")}
          hint={t("invitation.codeHint")}
        />
        <DisplayNameField control={form.control} name="displayName" />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t("newPassword")}
          onSubmitEditing={form.submit}
        />
      </FieldGroup>
    </FormScreen>
  );
}
