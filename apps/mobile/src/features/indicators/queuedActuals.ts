import { zIndicatorActualInput, type Indicator } from "@/api";
import { useWaitingEntries } from "@/offline";

export const zQueuedActual = zIndicatorActualInput.omit({ clientId: true });

export function useWaitingActuals(indicatorId: string) {
  return useWaitingEntries(indicatorId, zQueuedActual);
}

/** Returns the values that this phone knows, by period key. A waiting value overrides a stored one. */
export function useKnownValues({ id, latest, series }: Indicator) {
  const waitingOldestFirst = useWaitingActuals(id)
    .map((entry) => entry.body)
    .reverse();
  const points = [...(latest ? [latest] : []), ...series, ...waitingOldestFirst];
  return new Map(points.map((point) => [point.periodKey, point.value]));
}
