import type { api } from "./generated/endpoints";
import type { operations } from "./generated/operations";

type Endpoints = typeof api.endpoints;
type Operations = typeof operations;

export type ArgsOf<Id extends keyof Endpoints> = Endpoints[Id]["Types"]["QueryArg"];
export type ResponseOf<Id extends keyof Endpoints> = Endpoints[Id]["Types"]["ResultType"];

export type ReadOperationId = {
  [Id in keyof Endpoints]: Operations[Id]["method"] extends "get" ? Id : never;
}[keyof Endpoints];

export type Page<Item = unknown> = { items: Item[]; nextCursor?: string };

export type ListOperationId = {
  [Id in ReadOperationId]: ResponseOf<Id> extends Page ? Id : never;
}[ReadOperationId];

export type ItemOf<Id extends ListOperationId> =
  ResponseOf<Id> extends Page<infer Item> ? Item : never;
