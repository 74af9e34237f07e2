import { Redirect, router, type ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";
import { EmptyState, SafeArea, ScrollScreen } from "@/components";
import { useIsMember, useIsSignedIn } from "@/session";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isMember = useIsMember();
  // The guards refuse Home to anyone else, which would leave no way out of this screen.
  if (!isMember) return <Redirect href={isSignedIn ? "/welcome" : "/sign-in"} />;
  return (
    <ScrollScreen title={t("states.notAvailable")}>
      <EmptyState
        icon={Unlink}
        title={t("states.notAvailable")}
        message={t("states.pageNotFound")}
        action={{ label: t("states.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </ScrollScreen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <SafeArea edge="both" className="flex-1 justify-center bg-screen">
      <EmptyState
        icon={CircleAlert}
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
        action={{ label: t("retry"), onPress: () => void retry() }}
      />
    </SafeArea>
  );
}
