import { Tabs } from "expo-router/js-tabs";
import Bell from "lucide-react-native/icons/bell";
import ChartLine from "lucide-react-native/icons/chart-line";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Factory from "lucide-react-native/icons/factory";
import House from "lucide-react-native/icons/house";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components";
import { useUnreadBadge } from "@/features/messages";
import { colors, fontFamilies } from "@/theme/tokens";

const tabBarHeight = 58;
/** A fifth of 320 points, so that the longest label may extend into its tab's padding. */
const tabLabelWidth = 64;

const tabs = [
  { name: "index", labelKey: "tabs.home", icon: House },
  { name: "plan", labelKey: "tabs.plan", icon: ClipboardList },
  { name: "do", labelKey: "tabs.do", icon: Factory },
  { name: "check", labelKey: "tabs.check", icon: ChartLine },
  { name: "messages", labelKey: "tabs.messages", icon: Bell },
] as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const unreadBadge = useUnreadBadge();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: fontFamilies.medium,
          fontSize: 11,
          lineHeight: 16,
          minWidth: tabLabelWidth,
        },
        // Five labels have no room to grow. iOS shows its large content viewer on a long press.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: tabBarHeight + bottomInset, borderTopColor: colors.border },
        tabBarBadgeStyle: {
          backgroundColor: colors["danger-strong"],
          fontFamily: fontFamilies.semibold,
          fontSize: 11,
        },
      }}
    >
      {tabs.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            ...(name === "messages" && unreadBadge),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? "primary" : "secondary"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
