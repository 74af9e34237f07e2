export { ChangePasswordScreen } from "./ChangePasswordScreen";
export { ProfileScreen } from "./ProfileScreen";
