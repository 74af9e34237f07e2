export { CodeEntry } from "./CodeEntry";
export { ScanButton } from "./ScanButton";
export { Scanner } from "./Scanner";
