export { OnboardingStack as default } from "@/shell/stacks";

export const unstable_settings = { anchor: "welcome" };
