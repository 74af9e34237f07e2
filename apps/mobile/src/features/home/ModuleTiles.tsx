import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Factory from "lucide-react-native/icons/factory";
import SearchCheck from "lucide-react-native/icons/search-check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Home } from "@/api";
import { Icon, IconTile, Text } from "@/components";
import { formatNumber } from "@/formatting";

const tiles = [
  { name: "plan", icon: ClipboardList, path: "/plan", countKey: "openNodeCount" },
  { name: "do", icon: Factory, path: "/do", countKey: "todayEntryCount" },
  { name: "check", icon: SearchCheck, path: "/check", countKey: "openTopicCount" },
  { name: "act", icon: Bell, path: "/messages", countKey: "unreadMessageCount" },
] as const;

/** One tile for each phase of the quality cycle, in two columns. */
export function ModuleTiles({ home }: { home: Home }) {
  const { t } = useTranslation("home");
  return (
    <View className="flex-row flex-wrap gap-2 px-3 pt-3">
      {tiles.map(({ name, icon, path, countKey }) => {
        const count = home[countKey];
        const title = t(`tiles.${name}.title`);
        const unit = t(`tiles.${name}.unit`, { count });
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={`${title}: ${count} ${unit}`}
            onPress={() => router.navigate(path)}
            className="grow basis-2/5 gap-2 rounded-card border border-border bg-surface p-3.5 active:bg-tint"
          >
            <View className="flex-row items-center gap-2.5">
              <IconTile icon={icon} />
              <Text weight="semibold" maxFontSizeMultiplier={1.3} className="flex-1">
                {title}
              </Text>
              <Icon icon={ChevronRight} color="faint" size={18} />
            </View>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="figure">{formatNumber(count)}</Text>
              <Text variant="caption">{unit}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
