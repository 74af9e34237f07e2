import i18next, { type TFunction } from "i18next";
import type { Topic, TopicEffect, TopicTaskType } from "@/api";
import { renderPlotSvg } from "@/components/charts";
import {
  formatReportDate,
  html,
  joinDetails,
  renderReportFigures,
  renderReportPage,
  renderReportTable,
  type DateFormatter,
  type Html,
} from "@/formatting";
import { colors } from "@/theme/tokens";
import { buildEffectPlot, describeEvidence, getEffectFigures } from "../effect";
import { getVerdict } from "../verdict";

type ReportInput = {
  topic: Topic;
  effect: TopicEffect;
  dates: DateFormatter;
  organisationName: string;
  issuerName: string;
};

type ReportContext = ReportInput & {
  t: TFunction<"topics">;
  formatInstant: (instant: string) => string;
};

const chartWidth = 560;
const chartHeight = 140;

/** Each heading floats beside its content, so that a typical report fits on one page. */
const disciplineStyles = html`<style>
  .discipline {
    display: flow-root;
    margin-top: 7pt;
    padding-top: 5pt;
    border-top: 0.5pt solid ${colors["control-border"]};
  }
  .discipline h2 {
    float: left;
    display: flex;
    gap: 6pt;
    width: 104pt;
    margin: 3pt 0 0;
    font-size: 9.5pt;
    overflow-wrap: normal;
  }
  .discipline > div {
    margin-left: 116pt;
  }
  .discipline tbody tr:last-child td {
    border-bottom: none;
  }
</style>`;

const renderNote = (text: string) => html`<p class="secondary">${text}</p>`;
const renderText = (text: string) => html`<p class="multiline">${text}</p>`;

/** Returns the topic as a page in the eight disciplines of an 8D report. */
export function renderTopicReport(input: ReportInput): string {
  const { topic, dates } = input;
  const t = i18next.getFixedT(null, "topics");
  const formatInstant = (instant: string) => formatReportDate(dates.toLocalDate(instant));
  const context = { ...input, t, formatInstant };
  const number = t("number", { number: topic.number });
  return renderReportPage({
    organisationName: input.organisationName,
    reportType: t("report.type"),
    title: topic.title,
    subtitle: joinDetails(topic.departmentName, t(`kinds.${topic.kind}`)),
    facts: [
      { label: t("report.number"), value: number },
      { label: t("report.status"), value: t(`states.${topic.state}`) },
      { label: t("report.opened"), value: formatInstant(topic.createdAt) },
      topic.closedAt
        ? { label: t("report.closed"), value: formatInstant(topic.closedAt) }
        : { label: t("fields.dueDate"), value: formatReportDate(topic.dueDate) },
    ],
    body: renderDisciplines(context),
    footer: t("report.footer", {
      number,
      name: input.issuerName,
      date: formatReportDate(dates.today),
    }),
  });
}

function renderDisciplines(context: ReportContext): Html {
  const disciplines = [
    ["team", renderTeam(context)],
    ["problem", renderProblem(context)],
    ["containment", renderTasks(context, "containment")],
    ["rootCause", renderRootCause(context)],
    ["corrective", renderTasks(context, "corrective")],
    ["verification", renderVerification(context)],
    ["preventive", renderTasks(context, "preventive")],
    ["closure", renderClosure(context)],
  ] as const;
  const sections = disciplines.map(
    ([name, content], index) =>
      html`<section class="discipline ${name === "verification" && "unbroken"}">
        <h2><span>D${index + 1}</span> ${context.t(`report.${name}`)}</h2>
        <div>${content}</div>
      </section>`,
  );
  return html`${disciplineStyles} ${sections}`;
}

function renderTeam({ topic, t }: ReportContext): Html {
  const { owner, reviewer } = topic;
  const users = [...topic.participants, ...topic.tasks.map((task) => task.owner)];
  const namesById = new Map(users.map((user) => [user.id, user.displayName]));
  namesById.delete(owner.id);
  namesById.delete(reviewer.id);
  const renderRole = (label: string, names: string) =>
    names &&
    html`<span style="display: inline-block"
      ><span class="secondary">${label}:</span> ${names} &emsp;</span
    >`;
  return html`<p>
    ${renderRole(t("roles.owner"), owner.displayName)}
    ${renderRole(t("roles.reviewer"), reviewer.displayName)}
    ${renderRole(t("fields.participants"), [...namesById.values()].join(", "))}
  </p>`;
}

function renderProblem({ topic: { problemStatement, source }, t, formatInstant }: ReportContext) {
  const origin =
    source &&
    joinDetails(source.title, source.detail, source.enteredAt && formatInstant(source.enteredAt));
  return html`${problemStatement ? renderText(problemStatement) : renderNote(t("noProblem"))}
  ${source && renderNote(`${t(`sources.${source.type}`)}: ${origin}`)}`;
}

function renderTasks({ topic, t, formatInstant }: ReportContext, type: TopicTaskType): Html {
  const tasks = topic.tasks.filter((task) => task.type === type);
  if (tasks.length === 0) return renderNote(t("report.noActions"));
  return renderReportTable(
    [t("report.action"), t("report.responsible"), t("fields.dueDate"), t("report.completed")],
    tasks.map(({ title, owner, dueDate, completedAt }) => [
      title,
      owner.displayName,
      formatReportDate(dueDate),
      completedAt
        ? formatInstant(completedAt)
        : html`<span class="warning">${t("states.open")}</span>`,
    ]),
    [42, 22, 18, 18],
  );
}

function renderRootCause({ topic: { rootCauseSteps }, t }: ReportContext): Html {
  if (rootCauseSteps.length === 0) return renderNote(t("rootCause.none"));
  const items = rootCauseSteps.map((step, index) =>
    index === rootCauseSteps.length - 1
      ? html`<li class="multiline"><strong>${t("rootCause.title")}: ${step}</strong></li>`
      : html`<li class="multiline">${step}</li>`,
  );
  return html`<ol>
    ${items}
  </ol>`;
}

function renderVerification({ effect, t, formatInstant }: ReportContext): Html {
  const { comparison, correctedAt } = effect;
  const status = correctedAt
    ? t("report.correctedOn", { date: formatInstant(correctedAt) })
    : t("report.notCorrected");
  if (!comparison) return html`${renderText(status)} ${renderNote(t("report.noData"))}`;
  const { label, unit, isImproved } = comparison;
  const plot = buildEffectPlot(comparison, formatInstant);
  const result = {
    label: t("report.result"),
    value: t(isImproved ? "effect.improved" : "effect.notImproved"),
  };
  return html`${renderText(status)}
  ${renderReportFigures([...getEffectFigures(comparison), ...(isImproved === undefined ? [] : [result])])}
  ${plot && renderPlotSvg(plot, chartWidth, chartHeight)}
  ${renderNote(joinDetails(label, unit, correctedAt && describeEvidence(comparison, true)))}`;
}

function renderClosure({ topic, t, formatInstant }: ReportContext): Html {
  const { closedBy, closedAt, reviewComment } = topic;
  if (!closedBy || !closedAt) return renderNote(t("report.notClosed"));
  const { tone, titleKey } = getVerdict(topic.isEffective);
  const closing = t("verdict.closedBy", { name: closedBy.displayName });
  return html`<p>
      <strong class="${tone}">${t(titleKey)}.</strong> ${closing}, ${formatInstant(closedAt)}.
    </p>
    ${reviewComment && renderText(reviewComment)}`;
}
