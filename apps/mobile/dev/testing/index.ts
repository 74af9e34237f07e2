export { refuse } from "../server/refusal";
export * from "./builders";
export * from "./navigation";
export * from "./renderApp";
export * from "./TestPhone";
