import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useUpdateNodeMutation, type Node } from "@/api";
import {
  Button,
  FieldGroup,
  FormScreen,
  goBack,
  IconButton,
  ResourceGate,
  TextField,
  useAppForm,
} from "@/components";
import { maxFieldCount, nodeDataSchema } from "./nodeDataSchema";

const blankField = { name: "", value: "" };

export function NodeDataScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getNode" requiredAction="editData" title={t("data.edit")}>
      {(node) => <NodeDataForm node={node} />}
    </ResourceGate>
  );
}

function NodeDataForm({ node }: { node: Node }) {
  const { t } = useTranslation("projects");
  const [updateNode] = useUpdateNodeMutation();
  const storedFields = node.dataKeys.map((name) => ({ name, value: node.data[name] ?? "" }));
  const form = useAppForm({
    schema: nodeDataSchema,
    defaultValues: { fields: storedFields.length > 0 ? storedFields : [blankField] },
    version: node.version,
    save: (values, { version }) =>
      updateNode({ id: node.id, nodePatch: { ...values, version } }).unwrap(),
    onSaved: goBack,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "fields" });

  return (
    <FormScreen
      title={t("data.edit")}
      subtitle={node.title}
      form={form}
      submitLabel={t("data.save")}
    >
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <FieldGroup key={id}>
            <TextField
              control={control}
              name={`fields.${index}.name`}
              label={t("data.name")}
              aria-label={t("data.numberedName", { number })}
              placeholder={t("data.namePlaceholder")}
              trailing={
                <IconButton
                  icon={Trash}
                  label={t("data.removeField", { number })}
                  onPress={() => remove(index)}
                />
              }
            />
            <TextField
              control={control}
              name={`fields.${index}.value`}
              label={t("data.value")}
              aria-label={t("data.numberedValue", { number })}
              placeholder={t("data.valuePlaceholder")}
            />
          </FieldGroup>
        );
      })}
      {fields.length < maxFieldCount && (
        <Button
          className="mx-3"
          variant="secondary"
          icon={Plus}
          label={t("data.addField")}
          onPress={() => append(blankField)}
        />
      )}
    </FormScreen>
  );
}
