/** One suite against the real server and the in-memory one, so that screen tests can trust it. */
import { randomUUID } from "node:crypto";
import axios, { type AxiosInstance, type CreateAxiosDefaults } from "axios";
import type { Error as ErrorBody, Me, Role, Session } from "@/api/generated/endpoints";
import { createAdapter } from "../../../apps/mobile/dev/server/createAdapter";
import { InMemoryServer } from "../../../apps/mobile/dev/server/InMemoryServer";
import { expect, test as base } from "../support/fixtures";
import { password } from "../support/plant";

const emails = { admin: "nadia@example.com", member: "jonas@example.com" };

const realServerTest = base.extend<{ connection: CreateAxiosDefaults }>({
  async connection({ server, plant: _plant }, use) {
    await use({ baseURL: server.url, proxy: false });
  },
});

const inMemoryServerTest = base.extend<{ connection: CreateAxiosDefaults }>({
  async connection({}, use) {
    const server = new InMemoryServer();
    server.sessions.addAccount(buildAccount("admin"), password);
    server.sessions.addAccount(buildAccount("member"), password);
    await use({ adapter: createAdapter(server) });
  },
});

function buildAccount(role: Role & keyof typeof emails): Me {
  return {
    id: randomUUID(),
    email: emails[role],
    displayName: role,
    role,
    active: true,
    allowedActions: [],
  };
}

function createClient(connection: CreateAxiosDefaults, accessToken = ""): AxiosInstance {
  return axios.create({
    ...connection,
    validateStatus: () => true,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

async function signIn(connection: CreateAxiosDefaults, role: keyof typeof emails) {
  const { data: session } = await createClient(connection).post<Session>("/auth/login", {
    email: emails[role],
    password,
  });
  return { session, client: createClient(connection, session.accessToken) };
}

function buildRefusal(status: number, code: ErrorBody["code"]) {
  return { status, data: { code, message: expect.any(String) } };
}

for (const [serverName, test] of [
  ["real server", realServerTest],
  ["in-memory server", inMemoryServerTest],
] as const) {
  test.describe(serverName, () => {
    test("signs in with an address in any case", async ({ connection }) => {
      const response = await createClient(connection).post("/auth/login", {
        email: " JONAS@example.com",
        password,
      });

      expect(response).toMatchObject({ status: 200, data: { user: { role: "member" } } });
    });

    test("refuses a wrong password", async ({ connection }) => {
      const response = await createClient(connection).post("/auth/login", {
        email: emails.member,
        password: "wrong",
      });

      expect(response).toMatchObject(buildRefusal(401, "invalid_credentials"));
    });

    test("refuses a refresh token as an access token", async ({ connection }) => {
      const { session } = await signIn(connection, "member");

      const response = await createClient(connection, session.refreshToken).get("/me");

      expect(response).toMatchObject(buildRefusal(401, "unauthenticated"));
    });

    test("accepts the previous refresh token until its successor is used", async ({
      connection,
    }) => {
      const { session, client } = await signIn(connection, "member");
      const refresh = (refreshToken: string) =>
        client.post<Session>("/auth/refresh", { refreshToken });
      await refresh(session.refreshToken);

      const repeated = await refresh(session.refreshToken);
      await refresh(repeated.data.refreshToken);
      const outdated = await refresh(session.refreshToken);

      expect([repeated.status, outdated.status]).toEqual([200, 401]);
    });

    test("revokes the access token at sign-out", async ({ connection }) => {
      const { session, client } = await signIn(connection, "member");

      await client.post("/auth/logout", { refreshToken: session.refreshToken });

      expect(await client.get("/me")).toMatchObject(buildRefusal(401, "unauthenticated"));
    });

    test("refuses an operation that the role lacks", async ({ connection }) => {
      const { client } = await signIn(connection, "member");

      expect(await client.post("/departments", { name: "Paint" })).toMatchObject(
        buildRefusal(403, "forbidden"),
      );
    });

    test("names an invalid field", async ({ connection }) => {
      const { client } = await signIn(connection, "admin");

      expect(await client.post("/departments", { name: "" })).toMatchObject({
        status: 400,
        data: { code: "validation_failed", fields: { name: expect.any(String) } },
      });
    });

    test("answers an unknown ID with not_found", async ({ connection }) => {
      const { client } = await signIn(connection, "member");

      expect(await client.get(`/departments/${randomUUID()}`)).toMatchObject(
        buildRefusal(404, "not_found"),
      );
    });

    test("refuses a stale version", async ({ connection }) => {
      const { client } = await signIn(connection, "admin");
      const id = randomUUID();
      await client.post("/departments", { id, name: "Paint" });
      await client.patch(`/departments/${id}`, { version: 1, name: "Coating" });

      const response = await client.patch(`/departments/${id}`, { version: 1, name: "Plating" });

      expect(response).toMatchObject(buildRefusal(409, "version_conflict"));
    });

    test("stores a repeated clientId once", async ({ connection }) => {
      const { client } = await signIn(connection, "admin");
      const materialId = randomUUID();
      await client.post("/materials", { id: materialId, code: "0012", name: "O-ring" });
      const move = { clientId: randomUUID(), materialId, direction: "in", quantity: 2 };

      const first = await client.post("/stock-moves", move);
      const second = await client.post("/stock-moves", move);

      expect([first.status, second.status]).toEqual([201, 200]);
      expect((await client.get("/stock-moves")).data).toMatchObject({ items: [{ quantity: 2 }] });
    });
  });
}
