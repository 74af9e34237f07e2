import i18next from "i18next";
import type { PendingAction, PendingActionField } from "@/api";
import { formatNumber, formatQuantity, joinDetails } from "@/formatting";

/** Returns one reading, or the range of a subgroup's readings. */
function formatReadings({ readings, unit }: PendingActionField): string | undefined {
  if (readings.length === 0) return undefined;
  const [min, max] = [Math.min(...readings), Math.max(...readings)];
  const maxText = formatQuantity(max, unit);
  return min === max
    ? maxText
    : i18next.t("home:yourTurn.range", { min: formatNumber(min), max: maxText });
}

/** Returns the text of a "Your turn" row, without its age. */
export function describePendingAction(action: PendingAction): { title: string; details: string } {
  const { refType, failedField, lot, number = 0, requester, needsNewOwner } = action;
  const title = failedField
    ? i18next.t("home:yourTurn.outOfSpec", { label: failedField.label })
    : i18next.t(`home:yourTurn.${needsNewOwner ? "reassign" : refType}`, { title: action.title });

  if (refType === "record") {
    const readings = failedField && formatReadings(failedField);
    const source = lot ? i18next.t("home:yourTurn.lot", { lot }) : requester.displayName;
    return { title, details: joinDetails(readings, source) };
  }
  const reference =
    refType === "node"
      ? action.projectTitle
      : i18next.t(`home:yourTurn.${refType}Number`, { number });
  const name = requester.displayName;
  const person = needsNewOwner ? i18next.t("home:yourTurn.formerOwner", { name }) : name;
  return { title, details: joinDetails(reference, person) };
}
