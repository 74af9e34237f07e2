import { useTranslation } from "react-i18next";
import { useUpdateChangeMutation, type Change } from "@/api";
import { FormScreen, goBack, NotAllowedScreen, ResourceGate, useAppForm } from "@/components";
import { ChangeFields } from "./ChangeFields";
import { changePointSchema, changeSchema, toChangeValues } from "./changeForm";
import { ChangePointFields } from "./ChangePointFields";
import { canEditChangePoint } from "./workflow";

type EditChangeScreenProps = {
  /** Shows and sends only the fields that stay editable after approval. */
  isChangePointOnly?: boolean;
};

export function ChangePointScreen() {
  return <EditChangeScreen isChangePointOnly />;
}

export function EditChangeScreen({ isChangePointOnly }: EditChangeScreenProps) {
  const { t } = useTranslation("changes");
  const title = t(isChangePointOnly ? "changePoint.title" : "edit");
  const canEdit = (change: Change) =>
    isChangePointOnly ? canEditChangePoint(change) : change.allowedActions.includes("edit");
  return (
    <ResourceGate operationId="getChange" title={title}>
      {(change) =>
        canEdit(change) ? (
          <EditChangeForm change={change} title={title} isChangePointOnly={isChangePointOnly} />
        ) : (
          <NotAllowedScreen title={title} />
        )
      }
    </ResourceGate>
  );
}

type EditChangeFormProps = EditChangeScreenProps & { change: Change; title: string };

function EditChangeForm({ change, title, isChangePointOnly }: EditChangeFormProps) {
  const { t } = useTranslation();
  const [updateChange] = useUpdateChangeMutation();
  const form = useAppForm({
    schema: changeSchema,
    defaultValues: toChangeValues(change),
    version: change.version,
    save: (values, { version }) => {
      const patch = isChangePointOnly ? changePointSchema.parse(values) : values;
      return updateChange({ id: change.id, changePatch: { ...patch, version } }).unwrap();
    },
    onSaved: goBack,
  });
  const Fields = isChangePointOnly ? ChangePointFields : ChangeFields;

  return (
    <FormScreen title={title} subtitle={change.title} form={form} submitLabel={t("saveChanges")}>
      <Fields control={form.control} />
    </FormScreen>
  );
}
