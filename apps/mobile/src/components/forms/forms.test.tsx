import {
  buildUser,
  mockBackButton,
  passTime,
  renderApp,
  runNavigation,
  type TestPhone,
} from "@dev/testing";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";
import { Profiler } from "react";
import { z } from "zod";
import {
  FormScreen,
  goBack,
  ScrollScreen,
  SwitchField,
  TextField,
  useAppForm,
  useDeleteAction,
} from "..";

const schema = z.object({ name: z.string(), site: z.string(), isActive: z.boolean() });
const saveValues = jest.fn(() => Promise.resolve());
const recordRender = jest.fn<void, [profilerId: string]>();

/** Its default site follows the `site` parameter, as a form's defaults follow a live update. */
function ExampleForm() {
  const { site = "North" } = useLocalSearchParams<{ site?: string }>();
  const form = useAppForm({
    schema,
    defaultValues: { name: "", site, isActive: false },
    draftKey: "example",
    save: saveValues,
    onSaved: goBack,
  });
  const deleteAction = useDeleteAction({
    label: "Delete example",
    question: "Delete it?",
    message: "It cannot be restored.",
    deleteResource: () => Promise.resolve(),
    form,
  });
  return (
    <FormScreen menu={[deleteAction]} title="Example form" form={form} submitLabel="Save">
      <Profiler id="name" onRender={recordRender}>
        <TextField control={form.control} name="name" label="Name" />
      </Profiler>
      <Profiler id="other fields" onRender={recordRender}>
        <TextField control={form.control} name="site" label="Site" />
        <SwitchField control={form.control} name="isActive" label="Active" />
      </Profiler>
    </FormScreen>
  );
}

const routes = {
  "(app)/example-form": ExampleForm,
  "(app)/example-title": () => <ScrollScreen title="Another screen" />,
};

const openRoute = (path: string) => renderApp({ path, user: buildUser(), routes });
const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));
const pressBackButton = mockBackButton();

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

  await runNavigation(() => router.setParams({ site: "South" }));

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Machining");
  expect(screen.getByLabelText("Site")).toHaveDisplayValue("South");
});

it("asks before discarding a restored draft after the defaults change", async () => {
  await openRestoredDraft();
  await runNavigation(() => router.setParams({ site: "South" }));

  await pressBackButton();

  expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

it("stores no draft when only the defaults change", async () => {
  const { phone } = await openRoute("/example-form");
  await runNavigation(() => router.setParams({ site: "South" }));

  await restartOnForm(phone);

  expect(screen.getByLabelText("Site")).toHaveDisplayValue("North");
});

it("withdraws the discard question when another screen opens", async () => {
  await openRoute("/example-form");
  await userEvent.paste(screen.getByLabelText("Name"), "Machining");
  await pressBackButton();
  expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();

  await runNavigation(() => router.push("/example-title"));

  expect(screen.queryByRole("button", { name: "Keep editing" })).toBeNull();
});

it("re-renders only the typed field once the form is dirty", async () => {
  await openRoute("/example-form");
  await userEvent.paste(screen.getByLabelText("Name"), "M");
  recordRender.mockClear();

  fireEvent.changeText(screen.getByLabelText("Name"), "Ma");
  await passTime(0);

  expect(new Set(recordRender.mock.calls.map(([id]) => id))).toEqual(new Set(["name"]));
});

it("toggles a switch on a press of its label", async () => {
  await openRoute("/example-form");

  await userEvent.press(screen.getByText("Active"));
  await pressButton("Save");

  expect(saveValues).toHaveBeenLastCalledWith(
    expect.objectContaining({ isActive: true }),
    expect.anything(),
  );
});

it("does not navigate when a save succeeds after the user has left the form", async () => {
  saveValues.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  await openRoute("/example-title");
  await runNavigation(() => router.push("/example-form"));
  await pressButton("Save");
  await pressBackButton();

  await passTime(5000);

  expect(screen.getByText("Another screen")).toBeOnTheScreen();
});

it("leaves a form with unsaved values after its resource is deleted", async () => {
  await openRoute("/example-form");
  await userEvent.paste(screen.getByLabelText("Name"), "Machining");

  await pressButton("More actions");
  await pressButton("Delete example");
  await pressButton("Delete");
  await passTime(0);

  expect(screen.getByText("Check/Act")).toBeOnTheScreen();
});
