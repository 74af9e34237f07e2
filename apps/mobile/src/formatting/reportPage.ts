import { format } from "date-fns/format";
import { parseCalendarDate } from "./dates";
import { html, type Html } from "./html";
import { reportStyles } from "./reportStyles";

export type ReportFact = {
  label: string;
  value: string;
  tone?: "success" | "warning" | "danger";
};

type ReportPage = {
  organisationName: string;
  /** The kind of document, such as "8D report". */
  reportType: string;
  title: string;
  subtitle?: string;
  /** The title block's facts, four to a row. */
  facts: ReportFact[];
  body: Html;
  /** Who issued the report, and when. */
  footer: string;
};

/** "7 Jan 2027". A printed date always has its year and is never relative. */
export function formatReportDate(date: string): string {
  return format(parseCalendarDate(date), "d MMM yyyy");
}

function renderFactList(facts: ReportFact[], columnCount: number, className: string): Html {
  const items = facts.map(
    ({ label, value, tone }) =>
      html`<div>
        <dt>${label}</dt>
        <dd class="${tone}">${value}</dd>
      </div>`,
  );
  return html`<dl class="${className}" style="--column-count: ${columnCount}">${items}</dl>`;
}

export function renderReportFacts(facts: ReportFact[], columnCount = 4): Html {
  return renderFactList(facts, columnCount, "facts");
}

/** One row of large figures in a box. */
export function renderReportFigures(figures: ReportFact[]): Html {
  return renderFactList(figures, figures.length, "figures");
}

export function renderReportSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** A table whose heading row repeats on every page. columnPercents aligns several tables. */
export function renderReportTable(
  headings: string[],
  rows: (Html | string)[][],
  columnPercents: number[] = [],
): Html {
  const renderRow = (cells: (Html | string)[]) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <colgroup>
      ${columnPercents.map((percent) => html`<col style="width: ${percent}%" />`)}
    </colgroup>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/** Returns the complete A4 document for `Printer.sharePdf`. */
export function renderReportPage(page: ReportPage): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.reportType}: ${page.title}</title>
        ${reportStyles}
      </head>
      <body>
        <header>
          <div class="masthead">
            <span>${page.organisationName}</span>
            <span class="report-type">${page.reportType}</span>
          </div>
          <h1>${page.title}</h1>
          ${page.subtitle && html`<p class="secondary">${page.subtitle}</p>`}
        </header>
        ${renderReportFacts(page.facts)} ${page.body}
        <footer>${page.footer}</footer>
      </body>
    </html>`.text;
}
