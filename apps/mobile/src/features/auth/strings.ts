export const authStrings = {
  appName: "Rondel",
  tagline: "Plan, do, check, act.",
  email: "E-mail",
  password: "Password",
  signIn: "Sign in",
  forgotPassword: "Forgot password?",
  haveInvitation: "I have an invitation code",
  newHere: "New here?",
  createAccount: "Create an account",
  changeServer: "Change server",
} as const;
