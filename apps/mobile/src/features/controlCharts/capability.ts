import i18next from "i18next";
import type { ControlChart } from "@/api";
import { formatLimits } from "@/features/records";
import { formatNumber, type ReportFact } from "@/formatting";
import type { ChartFormatter } from "./chartNumbers";

export const indexNames = ["cp", "cpk", "pp", "ppk"] as const;

const capableIndex = 1.33;
const marginalIndex = 1;
const ratingTones = { capable: undefined, marginal: "warning", notCapable: "danger" } as const;

/** Rates the index as it is displayed, so that "1.33" is never shown as marginal. */
function rateIndex(index: number) {
  const roundedIndex = Number(index.toFixed(2));
  if (roundedIndex >= capableIndex) return "capable";
  return roundedIndex >= marginalIndex ? "marginal" : "notCapable";
}

/** Returns Cp, Cpk, Pp, Ppk and the reading count. */
export function listCapabilityFigures({ capability }: ControlChart): ReportFact[] {
  const t = i18next.getFixedT(null, "controlCharts", "capability");
  const indices = indexNames.map((name) => {
    const index = capability[name];
    const label = t(`${name}.name`);
    if (index === undefined) return { label, value: t("absent") };
    return { label, value: index.toFixed(2), tone: ratingTones[rateIndex(index)] };
  });
  return [...indices, { label: t("readings"), value: formatNumber(capability.readingCount) }];
}

function getVerdict({
  capability,
  lowerSpecificationLimit,
  upperSpecificationLimit,
}: ControlChart) {
  const indices = [capability.cpk, capability.ppk].filter((index) => index !== undefined);
  if (indices.length > 0) return rateIndex(Math.min(...indices));
  if ((lowerSpecificationLimit ?? upperSpecificationLimit) === undefined) return "noSpecification";
  return capability.readingCount < 2 ? "tooFewReadings" : "noVariation";
}

/** Says what the indices mean for this process, or why they are absent. */
export function describeCapability(chart: ControlChart): string {
  const t = i18next.getFixedT(null, "controlCharts", "capability");
  const { pp, ppk } = chart.capability;
  const verdict = t(`verdict.${getVerdict(chart)}`);
  return ppk !== undefined && pp === undefined ? `${verdict} ${t("oneSided")}` : verdict;
}

export function hasPreliminaryIndices({ capability }: ControlChart): boolean {
  return capability.isPreliminary && capability.ppk !== undefined;
}

export function describeSpecification(chart: ControlChart): string {
  const limits = { min: chart.lowerSpecificationLimit, max: chart.upperSpecificationLimit };
  return formatLimits(limits, chart.field.unit) ?? i18next.t("controlCharts:specification.none");
}

/** Returns the statistics that the chart defines. The chart has at least one point. */
export function listStatistics(chart: ControlChart, formatter: ChartFormatter): ReportFact[] {
  const t = i18next.getFixedT(null, "controlCharts", "statistics");
  const { points, lowerControlLimit, upperControlLimit } = chart;
  const { mean, sigmaWithin, sigmaOverall } = chart.capability;
  const readings = points.flatMap((point) => point.readings);
  const outOfSpecCount = points.filter((point) => point.outOfSpec).length;
  return [
    lowerControlLimit !== undefined &&
      upperControlLimit !== undefined && {
        label: t("controlLimits"),
        value: formatter.formatStatistic(lowerControlLimit, upperControlLimit),
      },
    mean !== undefined && { label: t("mean"), value: formatter.formatStatistic(mean) },
    sigmaWithin !== undefined && {
      label: t("sigmaWithin"),
      value: formatter.formatSigma(sigmaWithin),
    },
    sigmaOverall !== undefined && {
      label: t("sigmaOverall"),
      value: formatter.formatSigma(sigmaOverall),
    },
    {
      label: t("extremes"),
      value: formatter.formatValue(Math.min(...readings), Math.max(...readings)),
    },
    { label: t("outOfSpec"), value: t("share", { count: outOfSpecCount, total: points.length }) },
  ].filter((statistic) => statistic !== false);
}
