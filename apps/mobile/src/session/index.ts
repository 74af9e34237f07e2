export * from "./sessionHooks";
export { serverChosen } from "./sessionSlice";
export * from "./sessionThunks";
