import { useTranslation } from "react-i18next";
import { useCreateDepartmentMutation, zDepartmentInput } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  PermissionGate,
  TextField,
  useAppForm,
} from "@/components";

const schema = zDepartmentInput.pick({ name: true });

export function NewDepartmentScreen() {
  const { t } = useTranslation("admin");
  return (
    <PermissionGate operationId="createDepartment" title={t("departments.new")}>
      <NewDepartmentForm />
    </PermissionGate>
  );
}

function NewDepartmentForm() {
  const { t } = useTranslation("admin");
  const [createDepartment] = useCreateDepartmentMutation();
  const form = useAppForm({
    schema,
    defaultValues: { name: "" },
    draftKey: "newDepartment",
    save: (values, { id }) => createDepartment({ departmentInput: { ...values, id } }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={t("departments.new")}
      subtitle={t("title")}
      form={form}
      submitLabel={t("departments.create")}
    >
      <FieldGroup>
        <TextField
          control={form.control}
          name="name"
          label={t("departments.name")}
          placeholder={t("departments.namePlaceholder")}
          autoFocus
          onSubmitEditing={form.submit}
        />
      </FieldGroup>
    </FormScreen>
  );
}
