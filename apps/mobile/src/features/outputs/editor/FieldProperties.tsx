import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { zTemplateFieldType, type TemplateFieldType } from "@/api";
import { NumberField, SegmentedField, SelectField, SwitchField, TextField } from "@/components";
import { maxSubgroupSize, type OutputControl } from "./outputForm";

type FieldPropertiesProps = {
  control: OutputControl;
  name: `templateFields.${number}`;
  type: TemplateFieldType;
  /** A saved field keeps its type and subgroup size, so their inputs are hidden. */
  isSaved: boolean;
};

export function FieldProperties(props: FieldPropertiesProps) {
  const { control, name, type, isSaved } = props;
  const { t } = useTranslation(["outputs", "common"]);
  return (
    <>
      <TextField
        control={control}
        name={`${name}.label`}
        label={t("editor.label")}
        hint={isSaved ? t("editor.fixedType") : undefined}
      />
      {!isSaved && (
        <SegmentedField
          control={control}
          name={`${name}.type`}
          label={t("editor.type")}
          options={zTemplateFieldType.options.map((value) => ({
            value,
            label: t(`fieldTypes.${value}`),
          }))}
        />
      )}
      {type === "number" && <NumberProperties {...props} />}
      {type === "bool" && (
        <SegmentedField
          control={control}
          name={`${name}.expectedAnswer`}
          label={t("editor.expectedAnswer")}
          hint={t("editor.expectedAnswerHint")}
          options={[
            { value: "yes", label: t("common:yes") },
            { value: "no", label: t("common:no") },
            { value: "either", label: t("editor.eitherAnswer") },
          ]}
        />
      )}
      <SwitchField control={control} name={`${name}.required`} label={t("editor.required")} />
    </>
  );
}

function NumberProperties({ control, name, isSaved }: FieldPropertiesProps) {
  const { t } = useTranslation("outputs");
  return (
    <>
      <View className="flex-row gap-3">
        {(["min", "max"] as const).map((limit) => (
          <View key={limit} className="flex-1">
            <NumberField
              control={control}
              name={`${name}.${limit}`}
              label={t(`editor.${limit}`)}
              placeholder={t("editor.noLimit")}
              className="pr-0"
              allowsNegative
            />
          </View>
        ))}
      </View>
      <TextField
        control={control}
        name={`${name}.unit`}
        label={t("editor.unit")}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!isSaved && (
        <SelectField
          control={control}
          name={`${name}.subgroupSize`}
          label={t("editor.subgroupSize")}
          hint={t("editor.subgroupHint")}
          options={Array.from({ length: maxSubgroupSize }, (_, index) => ({
            value: index + 1,
            label: t("readingCount", { count: index + 1 }),
          }))}
        />
      )}
    </>
  );
}
