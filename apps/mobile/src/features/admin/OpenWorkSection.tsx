import { router } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useTranslation } from "react-i18next";
import { usePagedList, type OpenWorkType, type User } from "@/api";
import {
  IconTile,
  NoteRow,
  QueryContent,
  Row,
  Section,
  Text,
  TextButton,
  type IconComponent,
} from "@/components";
import { joinDetails, useDates } from "@/formatting";

const pageSize = 10;

const presentationsByType: Record<OpenWorkType, { icon: IconComponent; listPath: string }> = {
  project: { icon: ClipboardList, listPath: "/projects" },
  node: { icon: CircleDot, listPath: "/nodes" },
  topic: { icon: Lightbulb, listPath: "/topics" },
  review: { icon: ClipboardCheck, listPath: "/topics" },
  task: { icon: SquareCheck, listPath: "/topics" },
};

/** Lists a user's unfinished items. Those of a deactivated user are the ones to reassign. */
export function OpenWorkSection({ user }: { user: User }) {
  const { t } = useTranslation("admin");
  const dates = useDates();
  const query = usePagedList("listOpenWork", { id: user.id, limit: pageSize });

  return (
    <Section title={t(user.active ? "openWork.title" : "openWork.unassignedTitle")}>
      {!user.active && !!query.data?.length && (
        <Text variant="caption" className="-mt-2 px-4 pb-3">
          {t("openWork.hint")}
        </Text>
      )}
      <QueryContent query={query}>
        {(items) =>
          items.length === 0 ? (
            <NoteRow text={t("openWork.empty")} />
          ) : (
            items.map(({ id, type, refId, title, number, dueDate }) => {
              const { icon, listPath } = presentationsByType[type];
              return (
                <Row
                  key={id}
                  leading={<IconTile icon={icon} tone={user.active ? "info" : "warning"} />}
                  title={title}
                  subtitle={joinDetails(
                    t(`openWork.types.${type}`, { number }),
                    dates.formatDueDate(dueDate),
                  )}
                  onPress={() => router.push(`${listPath}/${refId}`)}
                />
              );
            })
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <TextButton label={t("showMore")} className="self-center" onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
