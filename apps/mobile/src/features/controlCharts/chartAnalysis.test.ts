import { buildControlChart } from "@dev/testing/controlChartBuilders";
import type { ControlChart } from "@/api";
import { createDateFormatter } from "@/formatting";
import { setUpI18n } from "@/i18n/setUpI18n";
import { listBaselinePeriods } from "./baselinePeriods";
import { describeCapability, listCapabilityFigures } from "./capability";
import { analyseChart, formatSignalValue } from "./chartAnalysis";
import { createChartFormatter } from "./chartNumbers";
import { buildPlot, padHistogram } from "./plots";
import { renderCapabilityReport } from "./report/capabilityReport";
import { describeSignal, listSignals } from "./signals";

beforeAll(setUpI18n);

const createReadings = (count: number) =>
  Array.from({ length: count }, (_, index) => 10 + (index % 2));
const createViolation = (rule: number, startIndex: number, pointIndex: number) => ({
  rule,
  startIndex,
  pointIndex,
  isUpward: true,
});
const listSignalTitles = (chart: ControlChart) =>
  listSignals(chart).map((signal) => describeSignal(signal, chart));
const listLineLabels = (chart: ControlChart) =>
  buildPlot("values", analyseChart(chart), () => []).referenceLines.map((line) => line.label);

describe("signals", () => {
  it("merges the violations of one continuing pattern", () => {
    const ruleViolations = [
      createViolation(3, 0, 5),
      createViolation(3, 1, 6),
      createViolation(3, 10, 15),
    ];

    expect(listSignals(buildControlChart(createReadings(16), { ruleViolations }))).toMatchObject([
      { startIndex: 10, pointIndex: 15 },
      { startIndex: 0, pointIndex: 6 },
    ]);
  });

  it("reports an outlier and its two large moving ranges as one signal", () => {
    const chart = buildControlChart([10, 20, 10], {
      points: {
        1: { outOfSpec: true, isRangeOutOfControl: true },
        2: { isRangeOutOfControl: true },
      },
      ruleViolations: [createViolation(1, 1, 1)],
    });

    expect(listSignalTitles(chart)).toEqual(["Out of spec and above control limit"]);
  });

  it("shows the extreme readings of an out-of-spec subgroup, not its mean", () => {
    const { signals, formatter } = analyseChart(
      buildControlChart([8], {
        chartType: "xbar_r",
        points: { 0: { outOfSpec: true, readings: [7.9, 8.1] } },
      }),
    );

    expect(signals.map((signal) => formatSignalValue(signal, formatter))).toEqual(["7.9 – 8.1 mm"]);
  });

  it.each([
    [15, "drifting"],
    [16, "recovered"],
  ])("gives a trend that ends at index 5 of %d points the status %s", (pointCount, expected) => {
    const chart = buildControlChart(createReadings(pointCount), {
      ruleViolations: [createViolation(3, 0, 5)],
    });

    expect(analyseChart(chart).status).toBe(expected);
  });
});

describe("numbers", () => {
  it("keeps the digits of readings near 1,000,000", () => {
    const formatter = createChartFormatter(buildControlChart([1000000.001, 1000000.002]));

    expect(formatter.formatValue(1000000.001)).toBe("1,000,000.001 mm");
    expect(formatter.formatStatistic(1000000.0014999999)).toBe("1,000,000.0015 mm");
  });

  it("drops the sign of a negative value that rounds to 0", () => {
    expect(createChartFormatter(buildControlChart([-1, 1])).formatStatistic(-0.001)).toBe("0.0 mm");
  });
});

describe("capability", () => {
  it("rates an index by its displayed value", () => {
    const capability = { readingCount: 30, isPreliminary: false, cp: 1.327, cpk: 1.324, pp: 0.994 };

    expect(listCapabilityFigures(buildControlChart([], { capability })).slice(0, 4)).toEqual([
      { label: "Cp", value: "1.33" },
      { label: "Cpk", value: "1.32", tone: "warning" },
      { label: "Pp", value: "0.99", tone: "danger" },
      { label: "Ppk", value: "–" },
    ]);
  });

  it("counts a limit of 0 as a specification", () => {
    const chart = buildControlChart([1, 1], { lowerSpecificationLimit: 0 });

    expect(describeCapability(chart)).toMatch(/needs readings that vary/);
  });
});

describe("plots", () => {
  const limits = {
    centerLine: 10.5,
    lowerControlLimit: 9,
    upperControlLimit: 12,
    lowerSpecificationLimit: 8,
  };

  it("omits a specification limit that would flatten the points", () => {
    const chart = buildControlChart([10, 11], { ...limits, upperSpecificationLimit: 1000 });

    expect(listLineLabels(chart)).toEqual(["UCL", "Mean", "LCL", "Min"]);
  });

  it("omits the specification from a chart of subgroup means", () => {
    const chart = buildControlChart([10, 11], { ...limits, chartType: "xbar_r" });

    expect(listLineLabels(chart)).toEqual(["UCL", "Mean", "LCL"]);
  });

  it("pads the histogram until it encloses the specification", () => {
    const histogram = [{ lower: 10, upper: 11, count: 2 }];

    const { bins, lines } = padHistogram(
      buildControlChart([10, 10], { histogram, lowerSpecificationLimit: 8 }),
    );

    expect(bins.map((bin) => bin.lower)).toEqual([7, 8, 9, 10, 11]);
    expect(lines).toMatchObject([{ label: "Min", index: 0.5 }]);
  });
});

describe("histogram", () => {
  it("colours only the bins that lie wholly outside the specification", () => {
    const histogram = [7, 8, 9, 10].map((lower) => ({ lower, upper: lower + 1, count: 1 }));
    const chart = buildControlChart([7, 8, 9, 10], {
      histogram,
      lowerSpecificationLimit: 8,
      upperSpecificationLimit: 9,
    });

    const { colors } = buildPlot("histogram", analyseChart(chart), () => []);

    expect(colors.slice(1, -1)).toEqual(["danger-strong", undefined, undefined, "danger-strong"]);
  });
});

describe("baseline periods", () => {
  it("ends the period before a signal where its pattern starts", () => {
    const chart = buildControlChart(createReadings(20), {
      ruleViolations: [createViolation(3, 14, 19)],
    });

    const periods = listBaselinePeriods(chart.points, listSignals(chart), undefined);

    expect(periods.map(({ name, points }) => [name, points.length])).toEqual([
      ["all", 20],
      ["beforeSignal", 14],
    ]);
  });
});

describe("capability report", () => {
  const dates = createDateFormatter("UTC", Date.parse("2027-01-12T09:00:00Z"));

  it("escapes every text that a user typed", () => {
    const markup = '<img src="x">';
    const chart = buildControlChart([10, 20], {
      field: { key: "bore", label: markup, unit: markup },
      outputTitle: markup,
      projectTitle: markup,
      points: { 1: { outOfSpec: true, lot: markup } },
    });

    const page = renderCapabilityReport(
      analyseChart(chart),
      { organisationName: markup, displayName: markup },
      dates,
    );

    expect(page).toContain("&lt;img src=&quot;x&quot;&gt;");
    expect(page).not.toContain("<img");
  });

  it.each([[[12]], [[0, 0, 0]]])("prints only finite numbers for the readings %j", (readings) => {
    const [value = 0] = readings;
    const chart = buildControlChart(readings, {
      histogram: [{ lower: value, upper: value, count: readings.length }],
    });

    const page = renderCapabilityReport(
      analyseChart(chart),
      { organisationName: "Plant", displayName: "Mira" },
      dates,
    );

    expect(page).not.toMatch(/NaN|Infinity|undefined/);
  });
});
