import {
  buildUser,
  createInMemoryServer,
  mockBackButton,
  passTime,
  renderApp,
  runNavigation,
} from "@dev/testing";
import { screen, userEvent } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";
import { Linking } from "react-native";
import { ScrollScreen } from "@/components";

const password = "correct horse battery";
const itemPath = "/example/7?view=chart";
const itemTitle = "Item 7 as chart";

function ExampleItem() {
  const { id, view } = useLocalSearchParams<{ id: string; view: string }>();
  return <ScrollScreen title={`Item ${id} as ${view}`} />;
}

const routes = { "(app)/example/[id]": ExampleItem };
const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));
const pressBackButton = mockBackButton();
const urlHandlers = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  urlHandlers.clear();
  jest.spyOn(Linking, "addEventListener").mockImplementation((_type, handler) => {
    urlHandlers.add(handler);
    return { remove: () => void urlHandlers.delete(handler) } as ReturnType<
      typeof Linking.addEventListener
    >;
  });
});

/** Starts the app from a link to path. */
async function launchApp(path: string, { isSignedIn = false } = {}) {
  const user = buildUser();
  const server = createInMemoryServer();
  server.sessions.addAccount(user, password);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`rondel://${path}`);
  await renderApp({ path, server, routes, user: isSignedIn ? user : undefined });
}

async function signIn() {
  await userEvent.paste(screen.getByLabelText("E-mail"), buildUser().email);
  await userEvent.paste(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
  await passTime(100);
}

async function signOut() {
  await runNavigation(() => router.push("/profile"));
  await pressButton("Sign out");
  await passTime(100);
}

it("returns from a link's item to the tabs on the back button", async () => {
  await launchApp(itemPath, { isSignedIn: true });

  await pressBackButton();

  expect(screen.getByText("Check/Act")).toBeOnTheScreen();
});

describe("a link that is opened while signed out", () => {
  it("opens its item after sign-in", async () => {
    await launchApp(itemPath);

    await signIn();

    expect(screen.getByText(itemTitle)).toBeOnTheScreen();
  });

  it("opens its item after sign-in when the app was already running", async () => {
    await launchApp("/");
    await runNavigation(() =>
      urlHandlers.forEach((handler) => handler({ url: `rondel:/${itemPath}` })),
    );

    await signIn();

    expect(screen.getByText(itemTitle)).toBeOnTheScreen();
  });

  it("has Home under its item", async () => {
    await launchApp(itemPath);
    await signIn();

    await pressBackButton();

    expect(screen.getByText("Check/Act")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it("leads from an unknown route to sign-in", async () => {
    await launchApp("/unknown");

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

it("leads from an unknown route to Home", async () => {
  await launchApp("/unknown", { isSignedIn: true });

  await pressButton("Go to Home");

  expect(screen.getByText("Check/Act")).toBeOnTheScreen();
});

it.each([{ isSignedIn: true }, { isSignedIn: false }])(
  "does not reopen a link in a later session (opened with isSignedIn $isSignedIn)",
  async ({ isSignedIn }) => {
    await launchApp(itemPath, { isSignedIn });
    if (!isSignedIn) await signIn();
    await signOut();

    await signIn();

    expect(screen.getByText("Check/Act")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  },
);
