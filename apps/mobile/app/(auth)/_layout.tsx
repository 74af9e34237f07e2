export { AuthStack as default } from "@/shell/stacks";

export const unstable_settings = { anchor: "sign-in" };
