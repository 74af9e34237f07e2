import { Pressable } from "react-native";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

export type MenuAction = {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
};

type ActionSheetProps = { title: string; actions: MenuAction[]; onClose: () => void };

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => {
            onClose();
            onPress();
          }}
          className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-tint"
        >
          <Icon icon={icon} color={isDestructive ? "danger" : "neutral"} />
          <Text variant="control" color={isDestructive ? "danger" : "text"} className="flex-1">
            {label}
          </Text>
        </Pressable>
      ))}
    </Sheet>
  );
}
