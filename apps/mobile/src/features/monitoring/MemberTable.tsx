import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { MemberWorkload } from "@/api";
import { FigureCard, Section, Text } from "@/components";
import { openNodeList } from "@/features/projects";
import { formatNumber } from "@/formatting";

const columns = [
  { field: "assignedCount", status: "all", color: "primary" },
  { field: "completedCount", status: "done", color: "primary" },
  { field: "overdueCount", status: "overdue", color: "danger" },
] as const;

/** The sum of each column. */
export function MemberTotals({ members }: { members: MemberWorkload[] }) {
  const { t } = useTranslation("monitoring");
  const figures = columns.map(({ field }) => {
    const total = members.reduce((sum, member) => sum + member[field], 0);
    const color = field === "overdueCount" && total > 0 ? "danger" : "text";
    return { label: t(`columns.${field}`), value: formatNumber(total), color } as const;
  });
  return <FigureCard className="mt-3" figures={figures} />;
}

export function MemberTableHeader() {
  const { t } = useTranslation("monitoring");
  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <Section title={t("members")} />
      </View>
      {columns.map(({ field }) => (
        <Text
          key={field}
          aria-hidden
          variant="caption"
          weight="medium"
          maxFontSizeMultiplier={1.1}
          className="mt-1 w-16 text-center"
        >
          {t(`columns.${field}`)}
        </Text>
      ))}
    </View>
  );
}

/** A member's node counts. Each opens the nodes that it counts. */
export function MemberRow({ member }: { member: MemberWorkload }) {
  const { t } = useTranslation(["monitoring", "common"]);
  const { user, role } = member;
  return (
    <View className="min-h-[60px] flex-row border-b border-separator bg-surface pl-4 pr-2">
      <View accessible className="flex-1 justify-center py-3">
        <Text weight="semibold" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color={user.active ? "secondary" : "warning"}>
          {user.active ? t(`common:roles.${role}`) : t("deactivated")}
        </Text>
      </View>
      {columns.map(({ field, status, color }) => {
        const value = formatNumber(member[field]);
        const isZero = member[field] === 0;
        return (
          <Pressable
            key={field}
            role="button"
            aria-label={t("cell", { name: user.displayName, column: t(`columns.${field}`), value })}
            disabled={isZero}
            onPress={() => openNodeList({ ownerId: user.id }, status)}
            className="w-16 items-center justify-center active:bg-tint"
          >
            <Text
              variant="control"
              weight={isZero ? "regular" : "semibold"}
              color={isZero ? "secondary" : color}
              maxFontSizeMultiplier={1.4}
            >
              {value}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
