import EyeOff from "lucide-react-native/icons/eye-off";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import type { OperationId } from "@/api";
import { useIsAllowed } from "@/session";
import { EmptyState } from "../states/EmptyState";
import { ScrollScreen } from "./ScrollScreen";

type PermissionGateProps = PropsWithChildren<{ operationId: OperationId; title: string }>;

/** Renders a screen only if the user's role may call operationId, since a link can open any route. */
export function PermissionGate({ operationId, title, children }: PermissionGateProps) {
  return useIsAllowed(operationId) ? children : <NotAllowedScreen title={title} />;
}

export function NotAllowedScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={title}>
      <EmptyState icon={EyeOff} title={t("states.notAvailable")} message={t("states.notAllowed")} />
    </ScrollScreen>
  );
}
