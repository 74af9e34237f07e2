export { useDates } from "./DateFormatterProvider";
export * from "./dates";
export * from "./html";
export * from "./numbers";
export * from "./reportPage";
export * from "./text";
