import type { Department, Role, Session } from "@/api/generated/endpoints";

export const password = "correct horse battery";

/** Calls the API as one user, to arrange data and to check what was stored. */
export class ApiUser {
  readonly id: string;
  readonly email: string;
  readonly password = password;

  constructor(
    private readonly serverUrl: string,
    private readonly session: Session,
  ) {
    this.id = session.user.id;
    this.email = session.user.email;
  }

  get<Body>(path: string): Promise<Body> {
    return sendJson(this.serverUrl + path, "GET", undefined, this.session.accessToken);
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return sendJson(this.serverUrl + path, "POST", body, this.session.accessToken);
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return sendJson(this.serverUrl + path, "PATCH", body, this.session.accessToken);
  }
}

export type Plant = Record<Role, ApiUser> & {
  /** Machining, which holds everyone but the administrator. */
  department: Department;
  addUser: (role: Role, displayName: string) => Promise<ApiUser>;
};

/** Creates an organisation with one user per role, through the API. */
export async function createPlant(serverUrl: string): Promise<Plant> {
  const startSession = async (path: string, body: object) =>
    new ApiUser(serverUrl, await sendJson(serverUrl + path, "POST", { ...body, password }));

  const admin = await startSession("/auth/register", {
    email: "nadia@example.com",
    displayName: "Nadia Petrov",
  });
  await admin.post("/organisation", { name: "Test plant", timeZone: "UTC" });
  const department = await admin.post<Department>("/departments", { name: "Machining" });

  async function addUser(role: Role, displayName: string) {
    const email = `${displayName.replace(/ .*/, "").toLowerCase()}@example.com`;
    const { code } = await admin.post<{ code: string }>("/invitations", {
      email,
      role,
      departmentId: department.id,
    });
    return startSession("/auth/accept-invitation", { code, displayName });
  }

  const [member, lead, head, manager] = await Promise.all([
    addUser("member", "Jonas Okafor"),
    addUser("lead", "Lena Tran"),
    addUser("head", "Mira Haddad"),
    addUser("manager", "Victor Almeida"),
  ]);
  return { admin, member, lead, head, manager, department, addUser };
}

/** Returns the plant's YYYY-MM-DD date, dayOffset days from today. The plant's zone is UTC. */
export function getDate(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString("sv", {
    timeZone: "UTC",
  });
}

async function sendJson<Body>(
  url: string,
  method: string,
  body?: object,
  accessToken?: string,
): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null") as Body;
}
