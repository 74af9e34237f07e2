import { useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  useApiQuery,
  useDeleteDepartmentMutation,
  useUpdateDepartmentMutation,
  zTitle,
  type Department,
} from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  QueryGate,
  TextField,
  useAction,
  useAppForm,
  zPickedItem,
} from "@/components";
import { toPickedUser, UserField } from "@/features/directory";

const schema = z.object({ name: zTitle, headUserId: zPickedItem.nullable() });

export function EditDepartmentScreen() {
  const { t } = useTranslation("admin");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getDepartment", { id });
  return (
    <QueryGate query={query} title={t("departments.edit")}>
      {(department) => <DepartmentForm department={department} />}
    </QueryGate>
  );
}

function DepartmentForm({ department }: { department: Department }) {
  const { t } = useTranslation(["admin", "common"]);
  const { id, name, head } = department;
  const [updateDepartment] = useUpdateDepartmentMutation();
  const [deleteDepartment] = useDeleteDepartmentMutation();
  const deletion = useAction();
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

  const confirmDeletion = () =>
    deletion.run(() => deleteDepartment({ id }).unwrap().then(goBack), {
      confirmation: {
        title: t("departments.deleteQuestion", { name }),
        message: t("departments.deleteMessage"),
        confirmLabel: t("common:delete"),
        isDestructive: true,
      },
    });

  return (
    <FormScreen
      title={t("departments.edit")}
      subtitle={name}
      menu={[
        {
          label: t("departments.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <FieldGroup>
        <TextField control={form.control} name="name" label={t("departments.name")} />
        <UserField
          control={form.control}
          name="headUserId"
          label={t("departments.head")}
          hint={t("departments.headHint")}
          filter={{ departmentId: id, role: "head" }}
          isOptional
        />
      </FieldGroup>
    </FormScreen>
  );
}
