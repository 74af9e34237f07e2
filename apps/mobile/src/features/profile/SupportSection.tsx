import * as Linking from "expo-linking";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { Button, Card, Section, Text, useFeedback } from "@/components";
import { useIsAllowed } from "@/session";
import { findContactLinks, type ContactLink } from "./findContactLinks";

const iconsByChannel = { email: Mail, phone: Phone };

export function SupportSection({ supportContact }: { supportContact: string | undefined }) {
  const { t } = useTranslation(["profile", "common"]);
  const { showErrorToast } = useFeedback();
  const canEdit = useIsAllowed("updateOrganisation");

  const openLink = ({ channel, address, url }: ContactLink) =>
    Linking.openURL(url).catch(() => showErrorToast(t(`support.${channel}.failure`, { address })));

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
          {supportContact || t(canEdit ? "support.emptyEditable" : "support.empty")}
        </Text>
        {findContactLinks(supportContact).map((link) => (
          <Button
            key={link.channel}
            variant="secondary"
            icon={iconsByChannel[link.channel]}
            label={t(`support.${link.channel}.label`)}
            onPress={() => void openLink(link)}
          />
        ))}
      </Card>
    </Section>
  );
}
