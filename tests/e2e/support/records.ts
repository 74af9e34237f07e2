import { randomUUID } from "node:crypto";
import type {
  Output,
  OutputInput,
  Project,
  QualityRecord,
  QualityRecordInput,
} from "@/api/generated/endpoints";
import { getDate, type Plant } from "./plant";

export function createProject(plant: Plant): Promise<Project> {
  return plant.lead.post("/projects", {
    title: "Valve housing V2",
    departmentId: plant.department.id,
    startDate: getDate(0),
    dueDate: getDate(30),
  });
}

/** By default "Final inspection", with the required number field `gap` of at most 10 mm. */
export async function createTemplate(plant: Plant, input: Partial<OutputInput> = {}) {
  const project = await createProject(plant);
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
