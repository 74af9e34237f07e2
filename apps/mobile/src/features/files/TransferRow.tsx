import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, IconTile, InlineMessage, ProgressBar, Text, TextButton } from "@/components";
import { joinDetails } from "@/formatting";
import { getFileTile } from "./fileDisplay";

type TransferRowProps = {
  name: string;
  /** Such as "Uploading". */
  activity: string;
  percent: number;
  failure?: { message: string; onRetry: () => void };
  onCancel?: () => void;
};

/** A file that is being transferred, or whose transfer has failed. */
export function TransferRow({ name, activity, percent, failure, onCancel }: TransferRowProps) {
  const { t } = useTranslation(["files", "common"]);
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 border-b border-separator bg-surface py-2 pl-4 pr-2">
      <IconTile {...getFileTile(name)} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {failure ? (
          <InlineMessage text={failure.message} />
        ) : (
          <>
            <ProgressBar label={activity} percent={percent} />
            <Text variant="caption">
              {joinDetails(activity, percent < 100 && t("percent", { percent }))}
            </Text>
          </>
        )}
      </View>
      {failure && (
        <TextButton
          label={t("common:retry")}
          accessibleLabel={t("retry", { name })}
          onPress={failure.onRetry}
        />
      )}
      {onCancel && <IconButton icon={X} label={t("cancel", { name })} onPress={onCancel} />}
    </View>
  );
}
