export { refuse } from "../server/refusal";
export * from "./builders";
export * from "./renderApp";
export * from "./TestPhone";
