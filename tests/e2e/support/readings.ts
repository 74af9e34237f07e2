import type { Output, QualityRecord, TemplateFieldInput } from "@/api/generated/endpoints";
import type { Plant } from "./plant";
import { createRecord } from "./records";

export const boreField: TemplateFieldInput = {
  key: "bore",
  label: "Bore diameter",
  type: "number",
  unit: "mm",
  min: 11.95,
  max: 12.05,
};

/** 30 readings around 12 mm that violate no default Nelson rule. */
export const stableReadings = [
  12.002, 11.991, 12.007, 12.012, 11.996, 11.986, 12.003, 11.998, 12.016, 12.005, 11.989, 11.994,
  12.009, 11.999, 11.983, 12.006, 12.013, 11.995, 12.001, 11.988, 12.008, 12.018, 11.997, 11.992,
  12.004, 11.985, 11.998, 12.011, 12.006, 11.993,
];

/** Enters one record per reading of the field "bore", in order, as the plant's member. */
export async function enterReadings(
  plant: Plant,
  output: Output,
  readings: number[],
  lot = "2701-B",
): Promise<QualityRecord[]> {
  const records: QualityRecord[] = [];
  for (const bore of readings) {
    records.push(await createRecord(plant, { outputId: output.id, lot, values: { bore } }));
  }
  return records;
}
