import type { Node, NodeInput, Project } from "@/api/generated/endpoints";
import { getDate, type ApiUser } from "./plant";

export function createProject(owner: ApiUser, title = "Valve housing V2"): Promise<Project> {
  return owner.post("/projects", { title, dueDate: getDate(60) });
}

export function createNode(lead: ApiUser, project: Project, input: NodeInput): Promise<Node> {
  return lead.post(`/projects/${project.id}/nodes`, input);
}

/** Starts and submits a new node as its owner. */
export async function submitNode(owner: ApiUser, { id, version }: Node): Promise<Node> {
  const path = `/nodes/${id}/transitions`;
  const started = await owner.post<Node>(path, { state: "in_progress", version });
  return owner.post(path, { state: "submitted", version: started.version });
}

export async function deactivateUser(admin: ApiUser, user: ApiUser) {
  const { version } = await admin.get<{ version: number }>(`/users/${user.id}`);
  await admin.patch(`/users/${user.id}`, { version, active: false });
}
