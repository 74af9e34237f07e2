import * as Linking from "expo-linking";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { Button, Card, Section, Text, useFeedback } from "@/components";
import { useIsAllowed } from "@/session";

const emailAddressPattern = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/;

export function SupportSection({ supportContact }: { supportContact: string | undefined }) {
  const { t } = useTranslation(["profile", "common"]);
  const { showErrorToast } = useFeedback();
  const canEdit = useIsAllowed("updateOrganisation");
  const emailAddress = supportContact?.match(emailAddressPattern)?.[0];

  const composeEmail = (address: string) =>
    Linking.openURL(`mailto:${address}`).catch(() =>
      showErrorToast(t("support.noEmailApp", { address })),
    );

  return (
    <Section
      title={t("support.title")}
      action={
        canEdit && {
          label: t("common:edit"),
          accessibleLabel: t("support.edit"),
          onPress: () => router.push("/admin/organisation"),
        }
      }
    >
      <Card className="gap-3">
        <Text selectable color={supportContact ? "text" : "secondary"}>
          {supportContact || t("support.empty")}
        </Text>
        {emailAddress ? (
          <Button
            variant="secondary"
            icon={Mail}
            label={t("support.sendEmail")}
            onPress={() => void composeEmail(emailAddress)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
