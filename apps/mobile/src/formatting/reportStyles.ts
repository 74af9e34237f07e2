import { colors } from "@/theme/tokens";
import { html } from "./html";

/** The style sheet of printed reports. */
export const reportStyles = html`<style>
  @page {
    size: A4;
    margin: 14mm 16mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      9.5pt/1.4 Inter,
      -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  .masthead {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    color: ${colors.primary};
    font-weight: 600;
  }
  .report-type {
    flex: none;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  h1 {
    margin: 8pt 0 0;
    font-size: 18pt;
    line-height: 1.2;
  }
  h2 {
    margin: 12pt 0 4pt;
    color: ${colors.primary};
    font-size: 11pt;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  ol,
  ul {
    margin: 3pt 0;
    padding-left: 16pt;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
    gap: 6pt 12pt;
    margin: 8pt 0 0;
    break-inside: avoid;
  }
  dt,
  th {
    color: ${colors.secondary};
    font-size: 8pt;
    font-weight: 400;
  }
  dd {
    margin: 0;
    font-weight: 600;
  }
  .figures {
    margin-bottom: 8pt;
    padding: 8pt 10pt;
    border: 0.5pt solid ${colors.border};
    border-radius: 6pt;
    background: ${colors.screen};
  }
  .figures dd {
    font-size: 14pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3pt 8pt 3pt 0;
    border-bottom: 0.5pt solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  tr,
  svg,
  .unbroken {
    break-inside: avoid;
  }
  svg {
    display: block;
    width: 100%;
  }
  .multiline {
    white-space: pre-wrap;
  }
  .nowrap {
    white-space: nowrap;
  }
  .secondary {
    color: ${colors.secondary};
  }
  .success {
    color: ${colors.success};
  }
  .warning {
    color: ${colors.warning};
  }
  .danger {
    color: ${colors.danger};
  }
  footer {
    margin-top: 12pt;
    color: ${colors.secondary};
    font-size: 8pt;
    white-space: pre-line;
    break-before: avoid;
    break-inside: avoid;
  }
</style>`;
