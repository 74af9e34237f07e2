import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Building from "lucide-react-native/icons/building";
import EyeOff from "lucide-react-native/icons/eye-off";
import MailPlus from "lucide-react-native/icons/mail-plus";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { useRunDailyJobMutation } from "@/api";
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  Row,
  ScrollScreen,
  Section,
  Text,
  useAction,
  useFeedback,
} from "@/components";
import { joinDetails } from "@/formatting";
import { useCurrentUser, useIsAllowed } from "@/session";

const destinations = [
  { name: "users", icon: Users },
  { name: "invitations", icon: MailPlus },
  { name: "departments", icon: Building },
  { name: "organisation", icon: Settings },
] as const;

export function AdminScreen() {
  const { t } = useTranslation(["admin", "common"]);
  const { organisation } = useCurrentUser();
  const canAdminister = useIsAllowed("updateOrganisation");

  if (!canAdminister) {
    return (
      <ScrollScreen title={t("title")}>
        <EmptyState
          icon={EyeOff}
          title={t("common:states.notAvailable")}
          message={t("hub.notAllowed")}
        />
      </ScrollScreen>
    );
  }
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
