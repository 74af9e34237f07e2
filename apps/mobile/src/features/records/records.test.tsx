import { screen, userEvent } from "@testing-library/react-native";
import type { Output, QualityRecord, TemplateField } from "@/api";
import {
  anyTime,
  buildUser,
  buildUserSummary,
  createId,
  createInMemoryServer,
  passTime,
  refuse,
  renderApp,
} from "@dev/testing";

const user = buildUser({ allowedActions: ["createQualityRecord"] });
const torque: TemplateField = {
  key: "torque",
  label: "Torque",
  type: "number",
  required: true,
  unit: "Nm",
  min: 2.4,
  max: 2.6,
};

function buildTemplate(overrides: Partial<Output> = {}): Output {
  return {
    id: createId(),
    projectId: createId(),
    projectTitle: "Valve housing V2",
    kind: "dataflow",
    title: "Torque check",
    templateVersion: 1,
    templateFields: [torque],
    reviewDepartmentId: createId(),
    reviewDepartmentName: "Assembly",
    reviewers: [buildUserSummary({ displayName: "Mira Haddad" })],
    fileCount: 0,
    archived: false,
    allowedActions: ["enterRecord"],
    version: 1,
    updatedAt: anyTime,
    ...overrides,
  };
}

function buildRecord(overrides: Partial<QualityRecord> = {}): QualityRecord {
  const author = buildUserSummary();
  return {
    id: createId(),
    clientId: createId(),
    outputId: createId(),
    outputTitle: "Torque check",
    templateVersion: 1,
    currentTemplateVersion: 1,
    templateFields: [torque],
    departmentId: createId(),
    departmentName: "Assembly",
    values: { torque: 2.55 },
    headline: "Torque 2.55 Nm",
    outOfSpec: false,
    outOfSpecKeys: [],
    failedCurrentFields: [],
    verdict: "in_spec",
    awaitingReview: false,
    isYourTurn: false,
    waitingFor: [],
    enteredBy: author.id,
    author,
    enteredAt: anyTime,
    receivedAt: anyTime,
    allowedActions: [],
    updatedAt: anyTime,
    ...overrides,
  };
}

async function renderEntry(template = buildTemplate()) {
  const server = createInMemoryServer();
  server.respond("listOutputs", { items: [template] });
  server.respond("getOutput", template);
  server.respond("createQualityRecord", buildRecord());
  await renderApp({ path: `/outputs/${template.id}/record`, user, server });
  await screen.findByRole("button", { name: "Save record" });
  return server;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name }));
  await passTime(0);
}

describe("record entry", () => {
  it("marks a typed 2,55 as in spec between 2.4 and 2.6", async () => {
    await renderEntry();

    await userEvent.paste(screen.getByLabelText("Torque"), "2,55");

    expect(screen.getByLabelText("In spec")).toBeOnTheScreen();
  });

  it("saves a typed 2,55 as 2.55", async () => {
    const server = await renderEntry();

    await userEvent.paste(screen.getByLabelText("Torque"), "2,55");
    await pressButton("Save record");

    await screen.findByText("Record saved");
    expect(server.listRequests("createQualityRecord")[0]?.body.values).toEqual({ torque: 2.55 });
  });

  it("renders no other field again on a keystroke", async () => {
    await renderEntry(
      buildTemplate({ templateFields: [torque, { ...torque, key: "angle", label: "Angle" }] }),
    );
    // The first keystroke marks the whole form as edited.
    await userEvent.paste(screen.getByLabelText("Torque"), "2");
    const propsBefore = screen.getByLabelText("Angle").props;

    await userEvent.type(screen.getByLabelText("Torque"), ".55");

    expect(screen.getByLabelText("Angle").props === propsBefore).toBe(true);
  });

  it("shows a field error and stores nothing when a required number is blank", async () => {
    const server = await renderEntry();

    await pressButton("Save record");

    expect(await screen.findByText("This is required.")).toBeOnTheScreen();
    expect(server.listRequests("createQualityRecord")).toHaveLength(0);
  });

  it("stores nothing when the user chooses to correct an out-of-spec value", async () => {
    const server = await renderEntry();
    await userEvent.paste(screen.getByLabelText("Torque"), "25");

    await pressButton("Save record");
    await pressButton("Correct");

    expect(screen.getByLabelText("Torque")).toHaveDisplayValue("25");
    expect(server.listRequests("createQualityRecord")).toHaveLength(0);
  });

  it("saves a field whose key equals the name of the lot input", async () => {
    const templateFields = [{ ...torque, key: "lot" }];
    const server = await renderEntry(buildTemplate({ templateFields }));

    await userEvent.paste(screen.getByLabelText("Torque"), "2.5");
    await pressButton("Save record");

    await screen.findByText("Record saved");
    expect(server.listRequests("createQualityRecord")[0]?.body.values).toEqual({ lot: 2.5 });
  });

  it("shows the server's refusal of a value beside its field", async () => {
    const server = await renderEntry();
    const fields = { "values.torque": "Enter a number." };
    server.respond("createQualityRecord", refuse("validation_failed", "Enter a number.", fields));

    await userEvent.paste(screen.getByLabelText("Torque"), "2.5");
    await pressButton("Save record");

    expect(await screen.findByText("Enter a number.")).toBeOnTheScreen();
    expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
  });
});

describe("template choice", () => {
  it("lists the templates of the user's department first", async () => {
    const server = createInMemoryServer();
    server.respond("listOutputs", {
      items: [
        buildTemplate({ title: "Assembly check" }),
        buildTemplate({ title: "Turning check", reviewDepartmentId: user.departmentId }),
      ],
    });
    await renderApp({ path: "/records/new", user, server });

    const titles = await screen.findAllByText(/ check$/);

    expect(titles[0]).toHaveTextContent("Turning check");
  });
});

describe("record detail", () => {
  async function renderDetail(record: QualityRecord) {
    const server = createInMemoryServer();
    server.respond("getQualityRecord", record);
    await renderApp({ path: `/records/${record.id}`, user, server });
    await screen.findByText("2.55 Nm");
  }

  it("names the reviewer that it waits for", async () => {
    const waitingFor = [buildUserSummary({ displayName: "Mira Haddad" })];
    await renderDetail(buildRecord({ awaitingReview: true, waitingFor }));

    expect(screen.getByText("Waiting for Mira Haddad")).toBeOnTheScreen();
  });

  it("hides the review from a user who may not give it", async () => {
    await renderDetail(buildRecord({ awaitingReview: true, allowedActions: [] }));

    expect(screen.queryByRole("button", { name: "Review record" })).toBeNull();
  });

  it("names the newer limits that a late record misses", async () => {
    const failedCurrentFields = [{ ...torque, max: 2.5 }];
    await renderDetail(buildRecord({ currentTemplateVersion: 2, failedCurrentFields }));

    expect(screen.getByText(/newer version \(2.4 – 2.5 Nm\)/)).toBeOnTheScreen();
  });
});
