import { router, useLocalSearchParams } from "expo-router";
import Building from "lucide-react-native/icons/building";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCreateInvitationMutation, useCompleteList, zRole, type IssuedInvitation } from "@/api";
import {
  Callout,
  EmailField,
  FieldGroup,
  FormScreen,
  PermissionGate,
  useAppForm,
  zEmailText,
  zPickedItem,
  zRequiredPick,
} from "@/components";
import { DepartmentField, useDefaultDepartment } from "@/features/directory";
import { useCurrentUser } from "@/session";
import { InvitationCodeSheet } from "./InvitationCodeSheet";
import { RoleField } from "./RoleField";

function createSchema(hasDepartments: boolean) {
  const departmentId = hasDepartments ? zRequiredPick : zPickedItem.nullable();
  return z.object({ email: zEmailText, role: zRole, departmentId });
}

export function NewInvitationScreen() {
  const { t } = useTranslation("admin");
  return (
    <PermissionGate operationId="createInvitation" title={t("invitations.new")}>
      <NewInvitationForm />
    </PermissionGate>
  );
}

function NewInvitationForm() {
  const { t } = useTranslation("admin");
  const user = useCurrentUser();
  const { departmentId } = useLocalSearchParams<{ departmentId?: string }>();
  const departments = useCompleteList("listDepartments", {}).data;
  const hasDepartments = departments?.length !== 0;
  const ownDepartment = useDefaultDepartment();
  const linkedDepartment = departments?.find(({ id }) => id === departmentId);
  const defaultDepartment = linkedDepartment
    ? { id: linkedDepartment.id, label: linkedDepartment.name }
    : ownDepartment;

  const [createInvitation] = useCreateInvitationMutation();
  const [invitation, setInvitation] = useState<IssuedInvitation>();
  const form = useAppForm({
    schema: createSchema(hasDepartments),
    defaultValues: { email: "", role: "member", departmentId: defaultDepartment },
    draftKey: departmentId ? `newInvitation/${departmentId}` : "newInvitation",
    save: (values, { id }) =>
      createInvitation({
        invitationInput: { ...values, id, departmentId: values.departmentId?.id },
      }).unwrap(),
    onSaved: setInvitation,
  });

  function startNextInvitation() {
    setInvitation(undefined);
    form.startOver({ ...form.getValues(), email: "" });
  }

  function showInvitationList() {
    setInvitation(undefined);
    router.dismissTo("/admin/invitations");
  }

  return (
    <FormScreen
      title={t("invitations.new")}
      subtitle={user.organisation?.name}
      form={form}
      submitLabel={t("invitations.send")}
    >
      {!hasDepartments && (
        <Callout
          icon={Building}
          label={t("invitations.createDepartment")}
          onPress={() => router.push("/admin/departments/new")}
        />
      )}
      <FieldGroup>
        <EmailField
          control={form.control}
          name="email"
          label={t("email")}
          autoComplete="off"
          autoFocus
        />
        <RoleField control={form.control} name="role" />
        {hasDepartments && (
          <DepartmentField control={form.control} name="departmentId" label={t("department")} />
        )}
      </FieldGroup>
      {invitation && (
        <InvitationCodeSheet
          invitation={invitation}
          extraAction={{
            icon: UserPlus,
            label: t("invitations.inviteAnother"),
            onPress: startNextInvitation,
          }}
          onClose={showInvitationList}
        />
      )}
    </FormScreen>
  );
}
