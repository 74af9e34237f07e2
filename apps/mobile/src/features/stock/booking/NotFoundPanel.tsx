import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import SearchIcon from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useApiQuery } from "@/api";
import { Button, IconTile, Text } from "@/components";
import { useIsOnline } from "@/offline";
import { useIsAllowed } from "@/session";

type NotFoundPanelProps = { code: string; onSearch: () => void; onScanAgain: () => void };

/** Shown for a code that matches no material. The code may be the lot of quality records. */
export function NotFoundPanel({ code, onSearch, onScanAgain }: NotFoundPanelProps) {
  const { t } = useTranslation("stock");
  const isOnline = useIsOnline();
  const canCreate = useIsAllowed("createMaterial");
  const lotRecords = useApiQuery("listQualityRecords", { lot: code, limit: 1 });
  const isLot = !!lotRecords.data?.items.length;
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
      {isLot && (
        <Button
          icon={Layers}
          label={t("scan.showLot")}
          onPress={() => router.push({ pathname: "/records", params: { lot: code } })}
        />
      )}
      <Button
        variant={isLot ? "secondary" : "primary"}
        icon={SearchIcon}
        label={t("scan.search")}
        onPress={onSearch}
      />
      {canCreate && isOnline && !isLot && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("scan.create")}
          onPress={() => router.push({ pathname: "/materials/new", params: { code } })}
        />
      )}
      <Button variant="secondary" label={t("scan.again")} onPress={onScanAgain} />
    </>
  );
}
