import { PermissionStatus, useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Asks for the camera on first use, and reads the permission again on return from Settings. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isUndetermined = permission?.status === PermissionStatus.UNDETERMINED;

  useEffect(() => {
    if (isUndetermined) void requestPermission();
  }, [isUndetermined, requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { permission, requestPermission };
}
