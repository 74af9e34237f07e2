import { randomUUID } from "node:crypto";
import type {
  Output,
  OutputInput,
  QualityRecord,
  QualityRecordInput,
} from "@/api/generated/endpoints";
import { createProject } from "./planning";
import type { Plant } from "./plant";

/** By default "Final inspection", with the required number field `gap` of at most 10 mm. */
export async function createTemplate(plant: Plant, input: Partial<OutputInput> = {}) {
  const project = await createProject(plant.lead);
  return plant.lead.post<Output>(`/projects/${project.id}/outputs`, {
    kind: "dataflow",
    title: "Final inspection",
    templateFields: [{ label: "Gap", type: "number", required: true, unit: "mm", max: 10 }],
    ...input,
  });
}

/** Enters a record as the member. */
export function createRecord(plant: Plant, input: Omit<QualityRecordInput, "clientId">) {
  return plant.member.post<QualityRecord>("/quality-records", { ...input, clientId: randomUUID() });
}
