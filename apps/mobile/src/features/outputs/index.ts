export { ProjectOutputs } from "./ProjectOutputs";
