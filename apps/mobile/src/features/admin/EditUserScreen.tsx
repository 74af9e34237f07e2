import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUpdateUserMutation, zRole, zTitle, type User } from "@/api";
import {
  FieldFrame,
  FieldGroup,
  FormScreen,
  goBack,
  Input,
  ResourceGate,
  TextField,
  useAppForm,
  zPickedItem,
} from "@/components";
import { DepartmentField, toPickedDepartment } from "@/features/directory";
import { RoleField } from "./RoleField";

const schema = z.object({ displayName: zTitle, role: zRole, departmentId: zPickedItem.nullable() });

export function EditUserScreen() {
  const { t } = useTranslation("admin");
  return (
    <ResourceGate operationId="getUser" requiredAction="edit" title={t("users.edit")}>
      {(user) => <UserForm user={user} />}
    </ResourceGate>
  );
}

function UserForm({ user }: { user: User }) {
  const { t } = useTranslation(["admin", "common"]);
  const { id, displayName, role } = user;
  const [updateUser] = useUpdateUserMutation();
  const form = useAppForm({
    schema,
    defaultValues: { displayName, role, departmentId: toPickedDepartment(user) },
    version: user.version,
    save: (values, { version }) =>
      updateUser({
        id,
        userPatch: { ...values, version, departmentId: values.departmentId?.id ?? null },
      }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("users.edit")}
      subtitle={user.email}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <FieldGroup>
        <TextField
          control={form.control}
          name="displayName"
          label={t("users.name")}
          autoCapitalize="words"
        />
        {user.allowedActions.includes("changeRole") ? (
          <RoleField control={form.control} name="role" />
        ) : (
          <FieldFrame label={t("role")} hint={t("users.lastAdministrator")}>
            <Input aria-label={t("role")} editable={false} value={t(`common:roles.${role}`)} />
          </FieldFrame>
        )}
        <DepartmentField
          control={form.control}
          name="departmentId"
          label={t("department")}
          isOptional
        />
      </FieldGroup>
    </FormScreen>
  );
}
