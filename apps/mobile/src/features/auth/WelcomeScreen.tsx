import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCreateOrganisationMutation, zTitle } from "@/api";
import {
  Button,
  InlineMessage,
  Text,
  TextButton,
  TextField,
  useAppForm,
  zRequiredPick,
} from "@/components";
import { TimeZoneField, toPickedTimeZone } from "@/features/admin";
import { getFirstName } from "@/formatting";
import { useCurrentUser, useIsAllowed } from "@/session";
import { BrandedScreen } from "./BrandedScreen";
import { useSignOut } from "./useSignOut";

const schema = z.object({ name: zTitle, timeZone: zRequiredPick });

/** The start of an account that is outside the organisation. */
export function WelcomeScreen() {
  const { t } = useTranslation("auth");
  const { displayName, email } = useCurrentUser();
  const canCreate = useIsAllowed("createOrganisation");
  const signOut = useSignOut();

  return (
    <BrandedScreen
      title={
        canCreate
          ? t("welcome.createTitle", { name: getFirstName(displayName) })
          : t("welcome.waitTitle")
      }
      subtitle={t(canCreate ? "welcome.createIntro" : "welcome.waitIntro")}
      footer={
        <>
          <Text variant="caption">{email} ·</Text>
          <TextButton variant="caption" label={t("signOut.label")} onPress={signOut} />
        </>
      }
    >
      {canCreate ? (
        <NewOrganisationForm />
      ) : (
        <Button label={t("welcome.enterCode")} onPress={() => router.push("/join")} />
      )}
    </BrandedScreen>
  );
}

/** Saving refetches the user, whose orgId then makes the root navigator open Home. */
function NewOrganisationForm() {
  const { t } = useTranslation("auth");
  const [createOrganisation, { isSuccess }] = useCreateOrganisationMutation();
  const [phoneTimeZone] = useState(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  const form = useAppForm({
    schema,
    defaultValues: { name: "", timeZone: toPickedTimeZone(phoneTimeZone) },
    save: ({ name, timeZone }, { id }) =>
      createOrganisation({ organisationInput: { id, name, timeZone: timeZone.id } }).unwrap(),
  });

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t("welcome.organisationName")}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <TimeZoneField control={form.control} name="timeZone" />
      {form.errorMessage ? <InlineMessage text={form.errorMessage} /> : null}
      <Button
        className="mt-2"
        label={t("welcome.create")}
        isLoading={form.isSubmitting || isSuccess}
        onPress={form.submit}
      />
    </>
  );
}
