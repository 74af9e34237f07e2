import i18next from "i18next";
import { renderPlotSvg } from "@/components/charts";
import {
  formatReportDate,
  html,
  joinDetails,
  renderReportFacts,
  renderReportFigures,
  renderReportPage,
  renderReportSection,
  renderReportTable,
  type DateFormatter,
} from "@/formatting";
import { colors } from "@/theme/tokens";
import {
  describeCapability,
  describeSpecification,
  hasPreliminaryIndices,
  listCapabilityFigures,
  listStatistics,
} from "../capability";
import { formatSignalValue, type ChartAnalysis } from "../chartAnalysis";
import { formatInterval } from "../chartNumbers";
import { buildPlot, markColors, type ChartView } from "../plots";
import { describeLimitSource } from "../processStatus";
import { describeRules, describeSignal } from "../signals";

const maxSignalCount = 20;
const pageWidth = 720;
const noBreakSpace = "\u00a0";

type Issuer = { organisationName: string; displayName: string };

function createContext(analysis: ChartAnalysis, dates: DateFormatter) {
  const formatDay = (instant: string) =>
    formatReportDate(dates.toLocalDate(instant)).replaceAll(" ", noBreakSpace);
  return {
    ...analysis,
    t: i18next.getFixedT(null, "controlCharts"),
    formatDay,
    formatInstant: (instant: string) => `${formatDay(instant)} ${dates.formatTime(instant)}`,
  };
}

type ReportContext = ReturnType<typeof createContext>;

function renderCapability({ t, chart, signals, formatter }: ReportContext) {
  const hasCaveat = signals.length > 0 && chart.capability.ppk !== undefined;
  return html`${renderReportFigures(listCapabilityFigures(chart))}
    <p>
      <strong>${describeCapability(chart)}</strong>
      ${hasPreliminaryIndices(chart) && html`<strong class="warning">${t("capability.preliminary")}.</strong>`}
      ${hasCaveat && t("report.unstable")}
    </p>
    ${renderReportFacts(listStatistics(chart, formatter), 3)}`;
}

function renderCharts(context: ReportContext) {
  const { t, chart, status, formatDay, formatInstant } = context;
  const renderView = (view: ChartView, width: number, height: number) => {
    const plot = buildPlot(view, context, (from, to) =>
      [from, to].map(view === "values" ? formatInstant : formatDay),
    );
    const title = joinDetails(
      t(`views.${chart.chartType}.${view}`),
      view !== "histogram" && chart.field.unit,
    );
    return html`<div class="unbroken" style="flex: 1">
      ${renderReportSection(title, renderPlotSvg(plot, width, height))}
    </div>`;
  };
  const legend = (["signal", "outOfSpec"] as const).map(
    (name) =>
      html`<span class="nowrap"
        ><span style="color: ${colors[markColors[name]]}">●</span> ${t(`legend.${name}`)}</span
      > `,
  );
  return html`${renderView("values", pageWidth, 220)}
    <p class="secondary">
      ${t(`status.${status}`)}. ${describeLimitSource(chart, formatDay)}.
      ${context.signals.length > 0 && legend}
    </p>
    <div style="display: flex; gap: 16pt">
      ${chart.rangeChart && renderView("ranges", pageWidth / 2, 130)}
      ${renderView("histogram", chart.rangeChart ? pageWidth / 2 : pageWidth, 130)}
    </div>`;
}

function renderSignals({ t, chart, signals, formatter, formatInstant }: ReportContext) {
  if (signals.length === 0) return html`<p>${t("signals.none")}</p>`;
  const headings = (["time", "signal", "rule", "value", "lot"] as const).map((column) =>
    t(`report.signalColumns.${column}`),
  );
  const rows = signals
    .slice(0, maxSignalCount)
    .map((signal) => [
      html`<span class="nowrap">${formatInstant(signal.point.enteredAt)}</span>`,
      describeSignal(signal, chart),
      String(signal.violation?.rule ?? t("capability.absent")),
      html`<span class="nowrap">${formatSignalValue(signal, formatter)}</span>`,
      signal.point.lot ?? t("capability.absent"),
    ]);
  const omittedCount = signals.length - rows.length;
  return html`${renderReportTable(headings, rows)}
  ${omittedCount > 0 && html`<p class="secondary">${t("report.earlierSignals", { count: omittedCount })}</p>`}`;
}

/** Returns the printable report of the shown points. The chart has at least one. */
export function renderCapabilityReport(
  analysis: ChartAnalysis,
  issuer: Issuer,
  dates: DateFormatter,
): string {
  const context = createContext(analysis, dates);
  const { t, chart, formatDay } = context;
  const days = chart.points.map((point) => formatDay(point.enteredAt));
  const sample =
    chart.chartType === "xbar_r"
      ? t("report.subgroups", { count: chart.points.length, size: chart.subgroupSize })
      : t("readingCount", { count: chart.points.length });
  return renderReportPage({
    organisationName: issuer.organisationName,
    reportType: t("report.type"),
    title: chart.field.label,
    subtitle: joinDetails(
      chart.outputTitle,
      t("point.version", { version: chart.templateVersion }),
      chart.projectTitle,
    ),
    facts: [
      { label: t("specification.label"), value: describeSpecification(chart) },
      { label: t("report.period"), value: formatInterval(days[0] ?? "", days.at(-1) ?? "") },
      { label: t("report.sample"), value: sample },
      { label: t("rules.title"), value: describeRules(chart.rules) },
    ],
    body: html`${renderCapability(context)} ${renderCharts(context)}
    ${renderReportSection(t("signals.title"), renderSignals(context))}`,
    footer: [
      t("capability.scale"),
      t("report.method"),
      t("report.footer", { name: issuer.displayName, date: formatReportDate(dates.today) }),
    ].join("\n"),
  });
}
