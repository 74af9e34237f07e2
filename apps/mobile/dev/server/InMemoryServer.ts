import { randomUUID } from "node:crypto";
import type { z } from "zod";
import type { api, Me } from "../../src/api/generated/endpoints";
import * as generatedSchemas from "../../src/api/generated/zod.gen";
import { Collections } from "./Collections";
import { routes, type Route } from "./contract";
import { refuse, Refusal } from "./refusal";
import { Sessions } from "./Sessions";

type OperationId = keyof typeof api.endpoints;
type Answer<Id extends OperationId> = (typeof api.endpoints)[Id]["Types"]["ResultType"] | Refusal;

export type IncomingRequest = {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  accessToken: string;
};

/** A request that has passed authentication and validation. */
export type ReceivedRequest = IncomingRequest & {
  operationId: string;
  pathParams: Record<string, string>;
  user: Me | undefined;
};

export type ServerResponse = { status: number; body: unknown };

const schemasByName: Record<string, z.ZodType | undefined> = generatedSchemas;

/**
 * A stand-in with the contract's routes, sign-in, clientId de-duplication and error codes. Anything
 * that the real server computes is a fixture, given through `respond`.
 */
export class InMemoryServer {
  readonly sessions = new Sessions();
  readonly collections = new Collections();
  private readonly requests: ReceivedRequest[] = [];
  private readonly fixtures = new Map<string, (request: ReceivedRequest) => unknown>();
  private readonly responsesByClientId = new Map<unknown, unknown>();

  /** Answers an operation with a fixture. A repeated clientId does not call it again. */
  respond<Id extends OperationId>(
    operationId: Id,
    answer: Answer<Id> | ((request: ReceivedRequest) => Answer<Id>),
  ) {
    this.fixtures.set(operationId, isFixtureFunction(answer) ? answer : () => answer);
  }

  listRequests(operationId: OperationId): ReceivedRequest[] {
    return this.requests.filter((request) => request.operationId === operationId);
  }

  handle(incoming: IncomingRequest): ServerResponse {
    try {
      const route = routes.find(
        ({ method, pattern }) => method === incoming.method && pattern.test(incoming.path),
      );
      if (!route) throw refuse("not_found");
      const user = this.authorize(route, incoming.accessToken);
      validateBody(route, incoming.body);
      const pathParams = route.pattern.exec(incoming.path)?.groups ?? {};
      const request = { ...incoming, operationId: route.operationId, pathParams, user };
      this.requests.push(request);
      return this.answerOnce(route, request);
    } catch (error) {
      if (error instanceof Refusal) return { status: error.status, body: error.body };
      throw error;
    }
  }

  private authorize({ roles }: Route, accessToken: string): Me | undefined {
    if (roles.includes("public")) return undefined;
    const user = this.sessions.authenticate(accessToken);
    const grants = user.role ? ["authenticated", "everyRole", user.role] : ["authenticated"];
    if (!roles.some((role) => grants.includes(role)))
      throw refuse("forbidden", "You are not allowed to do this.");
    return user;
  }

  private answerOnce(route: Route, request: ReceivedRequest): ServerResponse {
    const clientId =
      route.method === "post" ? (request.body.clientId ?? request.body.id) : undefined;
    if (this.responsesByClientId.has(clientId)) {
      return { status: 200, body: this.responsesByClientId.get(clientId) };
    }
    const fixture = this.fixtures.get(route.operationId);
    const body = fixture ? fixture(request) : this.answerByDefault(route, request);
    if (body instanceof Refusal) throw body;
    if (clientId) this.responsesByClientId.set(clientId, body);
    if (body === undefined) return { status: 204, body };
    return { status: route.operationId.startsWith("create") ? 201 : 200, body };
  }

  private answerByDefault(route: Route, { path, body, user }: ReceivedRequest): unknown {
    switch (route.operationId) {
      case "getHealth":
        return { status: "ok" };
      case "getTemplateCatalogueRevision":
        // A new revision each time, because a test may have replaced the listOutputs fixture.
        return { revision: randomUUID() };
      case "getMe":
        return user;
      case "login":
        return this.sessions.login(String(body.email), String(body.password));
      case "refreshSession":
        return this.sessions.refresh(String(body.refreshToken));
      case "logout":
        return this.sessions.logout(String(body.refreshToken));
    }
    switch (route.method) {
      case "post":
        return this.collections.create(path, body);
      case "patch":
        return this.collections.update(path, body);
      case "delete":
        return this.collections.remove(path);
      default:
        return route.isList
          ? { items: this.collections.getRows(path) }
          : this.collections.read(path);
    }
  }
}

function validateBody({ bodySchemaName }: Route, body: unknown) {
  const issues = schemasByName[`z${bodySchemaName}`]?.safeParse(body).error?.issues;
  if (!issues) return;
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
  throw refuse("validation_failed", "Some values are not valid.", fields);
}

function isFixtureFunction(answer: unknown): answer is (request: ReceivedRequest) => unknown {
  return typeof answer === "function";
}
