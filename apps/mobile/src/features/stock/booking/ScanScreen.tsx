import { useIsFocused } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StockMoveDirection } from "@/api";
import {
  Button,
  goBack,
  PickerSheet,
  QueryContent,
  SyncBanner,
  Text,
  useBackButton,
} from "@/components";
import { CodeEntry, Scanner } from "@/features/scan";
import { findMaterialByScan, useMaterial, useMaterialCatalogue } from "@/offline";
import { useMaterialSource } from "../MaterialField";
import { BookingPanel } from "./BookingPanel";
import { NotFoundPanel } from "./NotFoundPanel";

/** Reads a code, books its material, and resumes scanning. */
export function ScanScreen() {
  const { t } = useTranslation("stock");
  const isFocused = useIsFocused();
  const catalogue = useMaterialCatalogue();
  const materialSource = useMaterialSource();
  const [code, setCode] = useState<string>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // Consecutive moves of one delivery or pick list have the same direction.
  const [lastDirection, setLastDirection] = useState<StockMoveDirection>();
  const material = useMaterial(
    code && catalogue.data && findMaterialByScan(catalogue.data, code)?.id,
  );
  const resumeScanning = () => setCode(undefined);
  const openSearch = () => setIsSearchOpen(true);
  useBackButton(isFocused && code !== undefined, resumeScanning);

  function renderPanel() {
    if (code === undefined) {
      return (
        <>
          <CodeEntry label={t("scan.code")} onSubmit={setCode} />
          <Button
            variant="secondary"
            icon={SearchIcon}
            label={t("scan.search")}
            onPress={openSearch}
          />
        </>
      );
    }
    if (catalogue.data === undefined) {
      return (
        <>
          <Text variant="title" numberOfLines={2}>
            {t("scan.lookingUp", { code })}
          </Text>
          <View className="-mx-4">
            <QueryContent query={catalogue}>{() => null}</QueryContent>
          </View>
          <Button variant="secondary" label={t("scan.again")} onPress={resumeScanning} />
        </>
      );
    }
    if (!material) {
      return <NotFoundPanel code={code} onSearch={openSearch} onScanAgain={resumeScanning} />;
    }
    return (
      <BookingPanel
        key={material.id}
        material={material}
        initialDirection={lastDirection}
        onCancel={resumeScanning}
        onBooked={(direction) => {
          setLastDirection(direction);
          resumeScanning();
        }}
      />
    );
  }

  return (
    <>
      <Scanner
        isActive={isFocused}
        isPaused={code !== undefined || isSearchOpen}
        banner={<SyncBanner />}
        onScan={setCode}
        onClose={goBack}
      >
        {renderPanel()}
      </Scanner>
      {isSearchOpen && (
        <PickerSheet
          {...materialSource}
          title={t("scan.search")}
          selectedIds={[]}
          onClose={() => setIsSearchOpen(false)}
          onPick={(_picked, pickedMaterial) => {
            setIsSearchOpen(false);
            setCode(pickedMaterial.code);
          }}
        />
      )}
    </>
  );
}
