import { openSettings } from "expo-linking";
import Flashlight from "lucide-react-native/icons/flashlight";
import X from "lucide-react-native/icons/x";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { IconButton, SafeArea, Text } from "@/components";
import { BarcodeCamera } from "./BarcodeCamera";
import { CameraNotice } from "./CameraNotice";
import { useCameraAccess } from "./useCameraAccess";
import { Viewfinder } from "./Viewfinder";

type ScannerProps = PropsWithChildren<{
  /** False releases the camera, as while another screen covers this one. */
  isActive?: boolean;
  isPaused?: boolean;
  /** Shown under the title. */
  banner?: ReactNode;
  onScan: (text: string) => void;
  onClose: () => void;
}>;

/** A full-screen camera that reads codes. Its children fill the panel at the bottom. */
export function Scanner(props: ScannerProps) {
  const { isActive = true, isPaused = false, banner, onScan, onClose, children } = props;
  const { t } = useTranslation(["scan", "common"]);
  const { permission, requestPermission } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasCamera = permission?.granted && !hasFailed;

  function renderCameraArea() {
    if (hasCamera) return <Viewfinder isPaused={isPaused} />;
    if (!permission || isPaused) return null;
    if (hasFailed) {
      const retry = { label: t("common:retry"), onPress: () => setHasFailed(false) };
      return (
        <CameraNotice title={t("failureTitle")} message={t("failureMessage")} action={retry} />
      );
    }
    const action = permission.canAskAgain
      ? { label: t("allowCamera"), onPress: () => void requestPermission() }
      : { label: t("openSettings"), onPress: () => void openSettings() };
    return (
      <CameraNotice title={t("permissionTitle")} message={t("permissionMessage")} action={action} />
    );
  }

  return (
    <View className="flex-1 bg-camera">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SafeArea edge="top">
          <View className="flex-row items-center px-4 py-3">
            <IconButton
              icon={X}
              label={t("common:close")}
              color="surface"
              className="bg-surface/20"
              onPress={onClose}
            />
            <Text role="heading" variant="title" color="surface" className="flex-1 text-center">
              {t("title")}
            </Text>
            <View className="w-11">
              {hasCamera && (
                <IconButton
                  icon={Flashlight}
                  label={t(isTorchOn ? "torchOff" : "torchOn")}
                  color={isTorchOn ? "camera" : "surface"}
                  className={isTorchOn ? "bg-surface" : "bg-surface/20"}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
            </View>
          </View>
        </SafeArea>
        {banner}
        {/* The image continues behind the panel's rounded corners. */}
        <View className="-mb-4 flex-1 overflow-hidden pb-4">
          {hasCamera && isActive && (
            <BarcodeCamera
              {...{ isPaused, isTorchOn, onScan }}
              onError={() => setHasFailed(true)}
            />
          )}
          {renderCameraArea()}
        </View>
        <SafeArea edge="bottom" className="shrink rounded-t-sheet bg-surface">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerClassName="gap-3 p-4"
          >
            {children}
          </ScrollView>
        </SafeArea>
      </KeyboardAvoidingView>
    </View>
  );
}
