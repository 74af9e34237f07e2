export const authStrings = {
  appName: "Rondel",
  tagline: "Plan, do, check, act.",
  name: "Your name",
  email: "E-mail",
  password: "Password",
  newPassword: "New password",
  passwordHint: "At least 10 characters. A few words work well.",
  codePlaceholder: "XXXX-XXXX-XXXX",
  signIn: "Sign in",
  forgotPassword: "Forgot password?",
  haveInvitation: "I have an invitation code",
  newHere: "New here?",
  createAccount: "Create an account",
  changeServer: "Change server",
  register: {
    intro:
      "The first person to create an account sets up the organisation. Everyone else joins with an invitation code.",
    submit: "Create account",
  },
  invitation: {
    title: "Join your organisation",
    code: "Invitation code",
    codeHint: "From your e-mail or your administrator.",
    submit: "Join organisation",
  },
  reset: {
    requestTitle: "Forgot password",
    requestIntro:
      "We will e-mail you a code to choose a new password. Your administrator can also give you one.",
    sendCode: "Send code",
    haveCode: "I have a code",
    title: "Choose a new password",
    sentIntro:
      "If {{email}} has an account, a code is on its way. If none arrives, ask your administrator for one.",
    intro: "Enter the code from your e-mail or from your administrator.",
    code: "Reset code",
    codeHint: "A code works once and for 1 hour.",
    submit: "Set password and sign in",
  },
  server: {
    title: "Your Rondel server",
    intro: "Enter the address that your administrator gave you.",
    address: "Server address",
    placeholder: "quality.example.com",
    connect: "Connect",
    invalidAddress: "Enter an address such as quality.example.com.",
    unreachable: "This server did not answer. Check the address and your connection.",
    unreachableWithoutHttps:
      "This server did not answer. Phones may refuse an http:// address, so try https://.",
    notRondel: "This address answered, but not as a Rondel server.",
  },
  welcome: {
    createTitle: "Welcome, {{name}}",
    createIntro: "Set up your organisation. You will be its administrator.",
    organisationName: "Organisation name",
    create: "Create organisation",
    waitTitle: "Ask your administrator to add you",
    waitIntro: "They will send you an invitation code, which lets you join your organisation.",
    enterCode: "Enter invitation code",
  },
  signOut: {
    label: "Sign out",
    question: "Sign out?",
    waitingMessage_one:
      "1 entry is still waiting on this phone. It is kept, and will be sent in your name when the connection returns.",
    waitingMessage_other:
      "{{count}} entries are still waiting on this phone. They are kept, and will be sent in your name when the connection returns.",
    offlineMessage: "You are offline. Signing in again needs a connection.",
  },
} as const;
