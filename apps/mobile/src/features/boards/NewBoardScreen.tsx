import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCreateBoardMutation } from "@/api";
import { FormScreen, useAppForm } from "@/components";
import { toPickedDepartment } from "@/features/directory";
import { useCurrentUser } from "@/session";
import { BoardFields, boardSchema } from "./BoardFields";

export function NewBoardScreen() {
  const { t } = useTranslation("boards");
  const user = useCurrentUser();
  const [createBoard] = useCreateBoardMutation();
  const form = useAppForm({
    schema: boardSchema,
    defaultValues: {
      name: "",
      departmentId: toPickedDepartment(user),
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
