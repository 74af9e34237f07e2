import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery, useCreateMrpRunMutation } from "@/api";
import { useAction, useFeedback } from "@/components";
import { useIsAllowed } from "@/session";

/** The run that the parameter runId names while it is retained, and otherwise the latest. */
export function useSelectedRun() {
  const { runId } = useLocalSearchParams<{ runId?: string }>();
  const runs = useApiQuery("listMrpRuns", undefined);
  const run = runs.data?.items.find(({ id }) => id === runId) ?? runs.data?.items[0];
  return { runs, run };
}

/** Without runId the screen follows each new run. */
export function selectRun(runId: string | undefined) {
  router.setParams({ runId });
}

export function useRunCreation() {
  const { t } = useTranslation("manufacturing");
  const [createMrpRun] = useCreateMrpRunMutation();
  const { showToast } = useFeedback();
  const action = useAction();
  return {
    isAllowed: useIsAllowed("createMrpRun"),
    isRunning: action.isRunning,
    startRun: () =>
      action.run(async () => {
        const { shortageCount } = await createMrpRun().unwrap();
        showToast(t("mrp.finished", { count: shortageCount }));
      }),
  };
}

export type RunCreation = ReturnType<typeof useRunCreation>;
