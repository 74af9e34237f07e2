import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateBoardMutation } from "@/api";
import { FormScreen, PermissionGate, useAppForm } from "@/components";
import { useDefaultDepartment } from "@/features/directory";
import { BoardFields, boardSchema } from "./BoardFields";

export function NewBoardScreen() {
  const { t } = useTranslation("boards");
  return (
    <PermissionGate operationId="createBoard" title={t("new")}>
      <NewBoardForm />
    </PermissionGate>
  );
}

function NewBoardForm() {
  const { t } = useTranslation("boards");
  const defaultDepartment = useDefaultDepartment();
  const [createBoard] = useCreateBoardMutation();
  const form = useAppForm({
    schema: boardSchema,
    defaultValues: {
      name: "",
      departmentId: defaultDepartment,
      unit: "",
      amberThreshold: "",
      redThreshold: "",
      direction: "higher",
    },
    draftKey: "newBoard",
    save: (values, { id }) => createBoard({ boardInput: { ...values, id } }).unwrap(),
    onSaved: ({ id }) => router.replace(`/boards/${id}`),
  });

  return (
    <FormScreen title={t("new")} form={form} submitLabel={t("create")}>
      <BoardFields control={form.control} />
    </FormScreen>
  );
}
