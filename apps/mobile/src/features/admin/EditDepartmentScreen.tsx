import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  useDeleteDepartmentMutation,
  useUpdateDepartmentMutation,
  zTitle,
  type Department,
} from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  PermissionGate,
  ResourceGate,
  TextField,
  useAppForm,
  useDeleteAction,
  zPickedItem,
} from "@/components";
import { toPickedUser, UserField } from "@/features/directory";
import { DepartmentMemberSection } from "./DepartmentMemberSection";

const schema = z.object({ name: zTitle, headUserId: zPickedItem.nullable() });

export function EditDepartmentScreen() {
  const { t } = useTranslation("admin");
  return (
    <PermissionGate operationId="updateDepartment" title={t("departments.edit")}>
      <ResourceGate operationId="getDepartment" title={t("departments.edit")}>
        {(department) => <DepartmentForm department={department} />}
      </ResourceGate>
    </PermissionGate>
  );
}

function DepartmentForm({ department }: { department: Department }) {
  const { t } = useTranslation(["admin", "common"]);
  const { id, name, head } = department;
  const [updateDepartment] = useUpdateDepartmentMutation();
  const [deleteDepartment] = useDeleteDepartmentMutation();
  const form = useAppForm({
    schema,
    defaultValues: { name, headUserId: head ? toPickedUser(head) : null },
    version: department.version,
    save: (values, { version }) =>
      updateDepartment({
        id,
        departmentPatch: { version, name: values.name, headUserId: values.headUserId?.id ?? null },
      }).unwrap(),
    onSaved: goBack,
  });

  const deleteAction = useDeleteAction({
    label: t("departments.delete"),
    question: t("departments.deleteQuestion", { name }),
    message: t("departments.deleteMessage"),
    form,
    deleteResource: () => deleteDepartment({ id }).unwrap(),
  });

  return (
    <FormScreen
      title={t("departments.edit")}
      subtitle={name}
      menu={[deleteAction]}
      // Making a listed member the head raises the version, so an unedited form would conflict.
      form={form.isDirty ? form : { ...form, submit: goBack }}
      submitLabel={t("common:saveChanges")}
    >
      <FieldGroup>
        <TextField control={form.control} name="name" label={t("departments.name")} />
        <UserField
          control={form.control}
          name="headUserId"
          label={t("departments.head")}
          hint={t(head ? "departments.headHint" : "departments.noHeadHint")}
          filter={{ departmentId: id, role: "head" }}
          isOptional
        />
      </FieldGroup>
      <DepartmentMemberSection departmentId={id} />
    </FormScreen>
  );
}
