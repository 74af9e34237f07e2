import { router } from "expo-router";
import Box from "lucide-react-native/icons/box";
import Cog from "lucide-react-native/icons/cog";
import FileText from "lucide-react-native/icons/file-text";
import Layers from "lucide-react-native/icons/layers";
import { useTranslation } from "react-i18next";
import type { ChangeSummary } from "@/api";
import { Chip, IconTile, Row } from "@/components";
import { joinDetails } from "@/formatting";
import { stateTones } from "./workflow";

const typeIcons = { product: Box, process: Cog, material: Layers, document: FileText };

export function ChangeRow({ change }: { change: ChangeSummary }) {
  const { t } = useTranslation(["changes", "common"]);
  const { id, number, title, type, productRef, state, isYourTurn } = change;
  return (
    <Row
      leading={<IconTile icon={typeIcons[type]} />}
      title={title}
      subtitle={joinDetails(t("number", { number }), t(`types.${type}`), productRef)}
      trailing={
        isYourTurn && state === "under_review" ? (
          <Chip tone="action" label={t("common:workflow.yourTurn")} />
        ) : (
          <Chip tone={stateTones[state]} label={t(`states.${state}`)} />
        )
      }
      onPress={() => router.push(`/changes/${id}`)}
    />
  );
}
