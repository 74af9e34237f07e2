import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Building from "lucide-react-native/icons/building";
import MailPlus from "lucide-react-native/icons/mail-plus";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { useRunDailyJobMutation } from "@/api";
import {
  Button,
  Card,
  IconTile,
  PermissionGate,
  Row,
  ScrollScreen,
  Section,
  Text,
  useAction,
  useFeedback,
} from "@/components";
import { joinDetails } from "@/formatting";
import { useCurrentUser } from "@/session";

const destinations = [
  { name: "users", icon: Users },
  { name: "invitations", icon: MailPlus },
  { name: "departments", icon: Building },
  { name: "organisation", icon: Settings },
] as const;

export function AdminScreen() {
  const { t } = useTranslation("admin");
  return (
    <PermissionGate operationId="updateOrganisation" title={t("title")}>
      <AdminMenu />
    </PermissionGate>
  );
}

function AdminMenu() {
  const { t } = useTranslation("admin");
  const { organisation } = useCurrentUser();

  return (
    <ScrollScreen title={t("title")} subtitle={organisation?.name}>
      {destinations.map(({ name, icon }) => (
        <Row
          key={name}
          leading={<IconTile icon={icon} />}
          title={t(`${name}.title`)}
          subtitle={t(`hub.${name}`)}
          onPress={() => router.push(`/admin/${name}`)}
        />
      ))}
      <ReminderSection />
    </ScrollScreen>
  );
}

function ReminderSection() {
  const { t } = useTranslation("admin");
  const { showToast } = useFeedback();
  const [runDailyJob] = useRunDailyJobMutation();
  const action = useAction();

  async function sendReminders() {
    const { reminderCount, digestCount } = await runDailyJob().unwrap();
    const summary = joinDetails(
      reminderCount > 0 && t("reminders.reminderCount", { count: reminderCount }),
      digestCount > 0 && t("reminders.digestCount", { count: digestCount }),
    );
    showToast(summary || t("reminders.nothingSent"));
  }

  return (
    <Section title={t("reminders.title")}>
      <Card className="gap-3">
        <Text color="secondary">{t("reminders.description")}</Text>
        <Button
          variant="secondary"
          icon={AlarmClock}
          label={t("reminders.send")}
          isLoading={action.isRunning}
          onPress={() => action.run(sendReminders)}
        />
      </Card>
    </Section>
  );
}
