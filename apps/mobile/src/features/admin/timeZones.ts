import type { PickedItem } from "@/components";
// The names of the IANA database's zone.tab, sorted by city. Hermes has no Intl.supportedValuesOf.
import timeZoneNames from "./timeZoneNames.json";

/** Labels "America/Sao_Paulo" as "Sao Paulo, America". */
export function toPickedTimeZone(name: string): PickedItem {
  return { id: name, label: name.replaceAll("_", " ").split("/").reverse().join(", ") };
}

/** Returns the zones whose label contains searchText, ignoring case and diacritics. */
export function searchTimeZones(searchText = ""): PickedItem[] {
  const normalizedText = searchText
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
  return timeZoneNames
    .map(toPickedTimeZone)
    .filter(({ label }) => label.toLowerCase().includes(normalizedText));
}
