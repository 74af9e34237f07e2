export { useDates } from "./DateFormatterProvider";
export * from "./dates";
export * from "./html";
export * from "./numbers";
export * from "./periods";
export * from "./reportPage";
export * from "./text";
