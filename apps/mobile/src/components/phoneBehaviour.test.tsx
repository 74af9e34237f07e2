import { buildUser, passTime, renderApp, type TestPhone } from "@dev/testing";
import { act, screen, userEvent } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { BackHandler } from "react-native";
import { z } from "zod";
import { Button, FormScreen, goBack, Input, ScrollScreen, Sheet, TextField, useAppForm } from ".";

const schema = z.object({ name: z.string(), site: z.string() });

/** Its default site follows the `site` parameter, as a form's defaults follow a live update. */
function ExampleForm() {
  const { site = "North" } = useLocalSearchParams<{ site?: string }>();
  const form = useAppForm({
    schema,
    defaultValues: { name: "", site },
    draftKey: "example",
    save: () => Promise.resolve(),
    onSaved: goBack,
  });
  return (
    <FormScreen title="Example form" form={form} submitLabel="Save">
      <TextField control={form.control} name="name" label="Name" />
      <TextField control={form.control} name="site" label="Site" />
    </FormScreen>
  );
}

function NoteInput() {
  const [text, setText] = useState("");
  return <Input aria-label="Note" value={text} onChangeText={setText} />;
}

/** Each sheet opens the next one, either above itself or instead of itself. */
function ExampleSheets() {
  const [isFirstOpen, setIsFirstOpen] = useState(true);
  const [isSecondOpen, setIsSecondOpen] = useState(false);
  const replaceSheet = () => {
    setIsFirstOpen(false);
    setIsSecondOpen(true);
  };
  return (
    <ScrollScreen title="Example sheets">
      {isFirstOpen && (
        <Sheet title="First" onClose={() => setIsFirstOpen(false)}>
          <NoteInput />
          <Button label="Open above" onPress={() => setIsSecondOpen(true)} />
          <Button label="Open instead" onPress={replaceSheet} />
        </Sheet>
      )}
      {isSecondOpen && (
        <Sheet title="Second" onClose={() => setIsSecondOpen(false)}>
          <NoteInput />
          <Button label="Finish" onPress={() => setIsSecondOpen(false)} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}

const routes = {
  "(app)/example-form": ExampleForm,
  "(app)/example-sheets": ExampleSheets,
  "(app)/example-title": () => <ScrollScreen title="A long title" />,
};

const openRoute = (path: string) => renderApp({ path, user: buildUser(), routes });
const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));

async function navigate(action: () => void) {
  act(action);
  await passTime(0);
}

let backHandlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

/** Android calls the newest handler first, until one returns true. */
function pressBackButton() {
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  return navigate(() => void [...backHandlers].reverse().some((handler) => handler(event)));
}

beforeEach(() => {
  backHandlers = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_name, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
});

describe("sheets", () => {
  it("closes only the topmost sheet on the back button", async () => {
    await openRoute("/example-sheets");
    await pressButton("Open above");

    await pressBackButton();

    expect(screen.queryByText("Second")).toBeNull();
    expect(screen.getByText("First")).toBeOnTheScreen();
  });

  it("does not pass a sheet's state to the sheet that replaces it", async () => {
    await openRoute("/example-sheets");
    await userEvent.paste(screen.getByLabelText("Note"), "For the first sheet");

    await pressButton("Open instead");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  });

  it("hides a sheet while another screen covers its screen", async () => {
    await openRoute("/example-sheets");

    await navigate(() => router.push("/example-title"));
    expect(screen.queryByText("First")).toBeNull();

    await pressBackButton();
    expect(screen.getByText("First")).toBeOnTheScreen();
  });
});

describe("forms", () => {
  async function restartOnForm(phone: TestPhone) {
    await passTime(5000);
    screen.unmount();
    await renderApp({ path: "/example-form", phone, routes });
  }

  async function openRestoredDraft() {
    const { phone } = await openRoute("/example-form");
    await userEvent.paste(screen.getByLabelText("Name"), "Machining");
    await restartOnForm(phone);
  }

  it("keeps a restored draft's edits when the defaults change", async () => {
    await openRestoredDraft();

    await navigate(() => router.setParams({ site: "South" }));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Machining");
    expect(screen.getByLabelText("Site")).toHaveDisplayValue("South");
  });

  it("asks before discarding a restored draft after the defaults change", async () => {
    await openRestoredDraft();
    await navigate(() => router.setParams({ site: "South" }));

    await pressBackButton();

    expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
  });

  it("stores no draft when only the defaults change", async () => {
    const { phone } = await openRoute("/example-form");
    await navigate(() => router.setParams({ site: "South" }));

    await restartOnForm(phone);

    expect(screen.getByLabelText("Site")).toHaveDisplayValue("North");
  });

  it("withdraws the discard question when another screen opens", async () => {
    await openRoute("/example-form");
    await userEvent.paste(screen.getByLabelText("Name"), "Machining");
    await pressBackButton();
    expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();

    await navigate(() => router.push("/example-title"));

    expect(screen.queryByRole("button", { name: "Keep editing" })).toBeNull();
  });
});

describe("deep links on a cold start", () => {
  it("shows sign-in to a user who is signed out", async () => {
    await renderApp({ path: "/example-title", routes });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("returns to the tabs on the back button", async () => {
    await openRoute("/example-title");

    await pressBackButton();

    expect(screen.getByText("Check/Act")).toBeOnTheScreen();
  });
});

it("shows a header's title in full after a press", async () => {
  await openRoute("/example-title");
  expect(screen.getByText("A long title")).toHaveProp("numberOfLines", 2);

  await userEvent.press(screen.getByText("A long title"));

  expect(screen.getByText("A long title")).not.toHaveProp("numberOfLines");
});
