import { buildUser, mockBackButton, renderApp, runNavigation } from "@dev/testing";
import { screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { useState } from "react";
import { Button, CommentSheet, Input, ScrollScreen, Sheet } from "..";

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

function ExampleCommentSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen ? (
    <CommentSheet
      title="Reject"
      fieldLabel="Reason"
      submitLabel="Send"
      onSubmit={() => Promise.resolve()}
      onClose={() => setIsOpen(false)}
    />
  ) : (
    <ScrollScreen title="Closed" />
  );
}

const routes = {
  "(app)/example-sheets": ExampleSheets,
  "(app)/example-comment": ExampleCommentSheet,
  "(app)/example-title": () => <ScrollScreen title="Another screen" />,
};

const openRoute = (path: string) => renderApp({ path, user: buildUser(), routes });
const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));
const pressBackButton = mockBackButton();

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

  await runNavigation(() => router.push("/example-title"));
  expect(screen.queryByText("First")).toBeNull();

  await pressBackButton();
  expect(screen.getByText("First")).toBeOnTheScreen();
});

describe("screen readers", () => {
  /** TalkBack ignores aria-modal, so only aria-hidden on an ancestor counts. */
  function isHiddenFromTalkBack(text: string): boolean {
    let element = screen.getByText(text, { includeHiddenElements: true }).parent;
    while (element && !element.props["aria-hidden"]) element = element.parent;
    return element !== null;
  }

  it("reach only the topmost sheet", async () => {
    await openRoute("/example-sheets");

    await pressButton("Open above");

    expect(["Example sheets", "First", "Second"].map(isHiddenFromTalkBack)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it("reach the screen again after its sheet has closed", async () => {
    await openRoute("/example-sheets");

    await pressButton("Close");

    expect(isHiddenFromTalkBack("Example sheets")).toBe(false);
  });
});

describe("a sheet with a typed comment", () => {
  async function typeCommentAndClose() {
    await openRoute("/example-comment");
    await userEvent.paste(screen.getByLabelText("Reason"), "Wrong gauge");
    await pressButton("Close");
  }

  it("keeps the comment when the user declines to discard it", async () => {
    await typeCommentAndClose();

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong gauge");
  });

  it("closes when the user discards the comment", async () => {
    await typeCommentAndClose();

    await pressButton("Discard");

    expect(screen.getByText("Closed")).toBeOnTheScreen();
  });
});
