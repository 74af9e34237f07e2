import { clsx } from "clsx";
import UserX from "lucide-react-native/icons/user-x";
import { View } from "react-native";
import type { UserSummary } from "@/api";
import { getInitials } from "@/formatting";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Shows initials, or the "unassigned" icon for a deactivated user. */
export function Avatar({ user }: { user: Pick<UserSummary, "displayName" | "active"> }) {
  return (
    <View
      aria-hidden
      className={clsx(
        "h-9 w-9 items-center justify-center rounded-full",
        user.active ? "bg-info-soft" : "bg-neutral-soft",
      )}
    >
      {user.active ? (
        <Text variant="caption" weight="semibold" color="info" maxFontSizeMultiplier={1.2}>
          {getInitials(user.displayName)}
        </Text>
      ) : (
        <Icon icon={UserX} color="neutral" size={16} />
      )}
    </View>
  );
}
