import { router, useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components";
import { joinDetails } from "@/formatting";
import { useTemplateCatalogue } from "@/offline";

type SavedParams = { savedOutputId?: string; savedLot?: string; savedMaterialId?: string };

/** After a save, opens the same template with the same lot and material in one tap. */
export function NextRecordCallout() {
  const { t } = useTranslation("records");
  const { savedOutputId, savedLot: lot, savedMaterialId } = useLocalSearchParams<SavedParams>();
  const template = useTemplateCatalogue().data?.find(({ id }) => id === savedOutputId);
  if (!template) return null;
  const details = joinDetails(template.title, lot && t("lotNamed", { lot }));
  return (
    <Callout
      icon={Plus}
      className="my-3"
      label={t("list.enterAnother", { details })}
      onPress={() =>
        router.push({
          pathname: `/outputs/${template.id}/record`,
          params: { lot, materialId: savedMaterialId },
        })
      }
    />
  );
}
