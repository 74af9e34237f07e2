import { router } from "expo-router";

export function openActualForm(indicatorId: string, periodKey?: string) {
  router.push({ pathname: `/indicators/${indicatorId}/actual`, params: { periodKey } });
}
