import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../IconButton";
import { ActionSheet, type MenuAction } from "../overlays/ActionSheet";
import { Text } from "../Text";
import { goBack } from "./navigation";
import { SafeArea } from "./SafeArea";

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** HeaderButton and Chip elements. */
  actions?: ReactNode;
  /** The actions of the "more" sheet. False entries are hidden. */
  menu?: (MenuAction | false | undefined)[];
  /** Shown under the title: WorkflowSteps, a ProgressBar or a search box. */
  headerContent?: ReactNode;
};

export function HeaderButton(props: Omit<ComponentProps<typeof IconButton>, "color">) {
  return <IconButton color="surface" {...props} />;
}

/** A press on a truncated title or subtitle shows both in full. */
export function Header({ title, subtitle, isTab, actions, menu = [], headerContent }: HeaderProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const expandableProps = {
    onPress: () => setIsExpanded(!isExpanded),
    suppressHighlighting: true,
    maxFontSizeMultiplier: 1.4,
  };
  const menuActions = menu.filter((action) => !!action);
  return (
    <SafeArea edge="top" className="bg-primary">
      <View
        className={clsx("min-h-[68px] flex-row items-center py-2 pr-2", isTab ? "pl-4" : "pl-1")}
      >
        {!isTab && <HeaderButton icon={ChevronLeft} label={t("back")} onPress={goBack} />}
        <View className="flex-1 pr-2">
          <Text
            role="heading"
            variant="title"
            color="surface"
            numberOfLines={isExpanded ? undefined : 2}
            {...expandableProps}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="tint-border"
              numberOfLines={isExpanded ? undefined : 1}
              {...expandableProps}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        {menuActions.length > 0 && (
          <HeaderButton
            icon={EllipsisVertical}
            label={t("moreActions")}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      {headerContent ? <View className="px-4 pb-3">{headerContent}</View> : null}
      {isMenuOpen && (
        <ActionSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </SafeArea>
  );
}
