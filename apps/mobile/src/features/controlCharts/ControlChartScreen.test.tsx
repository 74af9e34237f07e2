import { screen, userEvent } from "@testing-library/react-native";
import { buildUser, createInMemoryServer, renderApp } from "@dev/testing";
import { buildControlChart } from "@dev/testing/controlChartBuilders";
import type { ControlChart } from "@/api";

async function renderChart(chart: ControlChart, sharePdf = jest.fn()) {
  const server = createInMemoryServer();
  server.respond("getControlChart", chart);
  const services = { printer: { print: jest.fn(), sharePdf } };
  await renderApp({
    path: `/outputs/${chart.outputId}/chart`,
    user: buildUser(),
    server,
    services,
  });
  await screen.findByText("Statistics");
}

describe("control chart screen", () => {
  it("hides topic creation and the baseline action from a user without them", async () => {
    await renderChart(buildControlChart([10, 11], { allowedActions: [] }));

    expect(screen.queryByRole("button", { name: "Start an improvement topic" })).toBeNull();
    expect(screen.queryByRole("button", { name: /^Control limits/ })).toBeNull();
  });

  it("explains the rules read-only to a user who cannot choose them", async () => {
    await renderChart(buildControlChart([10, 11], { allowedActions: [] }));

    await userEvent.press(screen.getByRole("button", { name: /^Signal rules/ }));

    expect(
      await screen.findByRole("checkbox", { name: "One point beyond a control limit" }),
    ).toBeDisabled();
    expect(screen.queryByRole("button", { name: "Save rules" })).toBeNull();
  });

  it("shares the report as a PDF named for its field", async () => {
    const sharePdf = jest.fn().mockResolvedValue(undefined);
    await renderChart(buildControlChart([10, 11]), sharePdf);

    await userEvent.press(screen.getByRole("button", { name: "Share the capability report" }));

    expect(sharePdf).toHaveBeenCalledWith(
      expect.stringContaining("<svg"),
      expect.stringMatching(/^Capability report Bore diameter [\d-]+\.pdf$/),
    );
  });
});
