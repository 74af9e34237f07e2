import SearchIcon from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconTile, Text } from "@/components";
import { useIsOnline } from "@/offline";

type NotFoundPanelProps = { code: string; onSearch: () => void; onScanAgain: () => void };

export function NotFoundPanel({ code, onSearch, onScanAgain }: NotFoundPanelProps) {
  const { t } = useTranslation("stock");
  const isOnline = useIsOnline();
  return (
    <>
      <View role="alert" className="flex-row items-center gap-3">
        <IconTile icon={SearchX} tone="danger" />
        <View className="flex-1">
          <Text variant="title">{t("scan.notFound")}</Text>
          <Text color="secondary" numberOfLines={4}>
            {t(isOnline ? "scan.notFoundMessage" : "scan.notFoundOffline", { code })}
          </Text>
        </View>
      </View>
      <Button icon={SearchIcon} label={t("scan.search")} onPress={onSearch} />
      <Button variant="secondary" label={t("scan.again")} onPress={onScanAgain} />
    </>
  );
}
