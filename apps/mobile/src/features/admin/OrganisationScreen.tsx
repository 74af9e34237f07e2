import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  useApiQuery,
  useUpdateOrganisationMutation,
  zLongText,
  zTitle,
  type Organisation,
} from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  PermissionGate,
  QueryGate,
  TextField,
  useAppForm,
  useFeedback,
  zRequiredPick,
} from "@/components";
import { TimeZoneField } from "./TimeZoneField";
import { toPickedTimeZone } from "./timeZones";

const schema = z.object({ name: zTitle, timeZone: zRequiredPick, supportContact: zLongText });

export function OrganisationScreen() {
  const { t } = useTranslation("admin");
  const query = useApiQuery("getOrganisation", undefined);
  return (
    <PermissionGate operationId="updateOrganisation" title={t("organisation.title")}>
      <QueryGate query={query} title={t("organisation.title")}>
        {(organisation) => <OrganisationForm organisation={organisation} />}
      </QueryGate>
    </PermissionGate>
  );
}

function OrganisationForm({ organisation }: { organisation: Organisation }) {
  const { t } = useTranslation(["admin", "common"]);
  const { name, timeZone, supportContact } = organisation;
  const { showToast } = useFeedback();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const form = useAppForm({
    schema,
    defaultValues: { name, timeZone: toPickedTimeZone(timeZone), supportContact },
    version: organisation.version,
    save: (values, { version }) =>
      updateOrganisation({
        organisationPatch: { ...values, version, timeZone: values.timeZone.id },
      }).unwrap(),
    onSaved: () => {
      showToast(t("organisation.saved"));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t("organisation.title")}
      subtitle={t("title")}
      form={form}
      submitLabel={t("common:saveChanges")}
    >
      <FieldGroup>
        <TextField control={form.control} name="name" label={t("organisation.name")} />
        <TimeZoneField control={form.control} name="timeZone" />
      </FieldGroup>
      <FieldGroup>
        <TextField
          control={form.control}
          name="supportContact"
          label={t("organisation.supportContact")}
          hint={t("organisation.supportContactHint")}
          multiline
          isOptional
        />
      </FieldGroup>
    </FormScreen>
  );
}
