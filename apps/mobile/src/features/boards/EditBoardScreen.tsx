import { useTranslation } from "react-i18next";
import { useUpdateBoardMutation, type Board } from "@/api";
import { FormScreen, goBack, ResourceGate, useAppForm } from "@/components";
import { toPickedDepartment } from "@/features/directory";
import { toNumberText } from "@/formatting";
import { BoardFields, boardSchema } from "./BoardFields";

export function EditBoardScreen() {
  const { t } = useTranslation("boards");
  return (
    <ResourceGate operationId="getBoard" requiredAction="edit" title={t("edit")}>
      {(board) => <BoardForm board={board} />}
    </ResourceGate>
  );
}

function BoardForm({ board }: { board: Board }) {
  const { t } = useTranslation(["boards", "common"]);
  const { id, name, unit, direction } = board;
  const [updateBoard] = useUpdateBoardMutation();
  const form = useAppForm({
    schema: boardSchema,
    defaultValues: {
      name,
      departmentId: toPickedDepartment(board),
      unit,
      direction,
      amberThreshold: toNumberText(board.amberThreshold),
      redThreshold: toNumberText(board.redThreshold),
    },
    version: board.version,
    save: ({ amberThreshold = null, redThreshold = null, ...values }, { version }) =>
      updateBoard({
        id,
        boardPatch: { ...values, amberThreshold, redThreshold, version },
      }).unwrap(),
    onSaved: goBack,
  });

  return (
    <FormScreen title={t("edit")} subtitle={name} form={form} submitLabel={t("common:saveChanges")}>
      <BoardFields control={form.control} />
    </FormScreen>
  );
}
