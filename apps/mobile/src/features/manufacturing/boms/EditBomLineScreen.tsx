import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUpdateBomLineMutation, zBomLineQuantity, type BomLine } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  NumberField,
  ResourceGate,
  useAppForm,
  zNumberText,
} from "@/components";
import { toNumberText } from "@/formatting";

const schema = z.object({ qtyPer: zNumberText.pipe(zBomLineQuantity) });

export function EditBomLineScreen() {
  const { t } = useTranslation("manufacturing");
  return (
    <ResourceGate operationId="getBomLine" requiredAction="edit" title={t("boms.edit")}>
      {(line) => <BomLineForm line={line} />}
    </ResourceGate>
  );
}

function BomLineForm({ line }: { line: BomLine }) {
  const { t } = useTranslation(["manufacturing", "common"]);
  const [updateBomLine] = useUpdateBomLineMutation();
  const form = useAppForm({
    schema,
    defaultValues: { qtyPer: toNumberText(line.qtyPer) },
    version: line.version,
    save: ({ qtyPer }, { version }) =>
      updateBomLine({ id: line.id, bomLinePatch: { version, qtyPer } }).unwrap(),
    onSaved: goBack,
  });
  return (
    <FormScreen
      title={t("boms.edit")}
      subtitle={t("boms.partOf", { child: line.childItemName, parent: line.parentItemName })}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <FieldGroup>
        <NumberField
          control={form.control}
          name="qtyPer"
          label={t("boms.qtyPer")}
          hint={t("boms.qtyPerHint")}
          unit={line.childUnit}
          autoFocus
          selectTextOnFocus
        />
      </FieldGroup>
    </FormScreen>
  );
}
