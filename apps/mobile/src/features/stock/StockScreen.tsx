import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HeaderButton, Pills } from "@/components";
import { MaterialList } from "./materials/MaterialList";
import { MoveList } from "./moves/MoveList";

const views = ["materials", "moves", "archived"] as const;

export function StockScreen() {
  const { t } = useTranslation(["stock", "common"]);
  const [view, setView] = useState<(typeof views)[number]>("materials");
  const options = views.map((value) => ({ value, label: t(`views.${value}`) }));
  const screen = {
    title: t("title"),
    subtitle: t("common:tabs.do"),
    actions: (
      <HeaderButton icon={ScanLine} label={t("scan.open")} onPress={() => router.push("/scan")} />
    ),
    toolbar: <Pills options={options} value={view} onChange={setView} />,
  };
  return view === "moves" ? (
    <MoveList {...screen} />
  ) : (
    <MaterialList {...screen} isArchived={view === "archived"} />
  );
}
