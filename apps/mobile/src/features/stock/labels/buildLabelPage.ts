import { create as createQrCode } from "qrcode";
import { html, type Html } from "@/formatting";
import type { CatalogueMaterial } from "@/offline";

type LabelContent = Pick<CatalogueMaterial, "code" | "name" | "location">;

/** The blank margin, in modules, that the QR standard requires. */
const quietZoneSize = 4;

/** Uses only qrcode's encoder, since its renderers need a canvas or Node's streams. */
function renderQrCode(text: string): Html {
  const { modules } = createQrCode(text, { errorCorrectionLevel: "Q" });
  let path = "";
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column))
        path += `M${column + quietZoneSize} ${row + quietZoneSize}h1v1h-1z`;
    }
  }
  const size = modules.size + 2 * quietZoneSize;
  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <path d="${path}" />
  </svg>`;
}

function renderLabel({ code, name, location }: LabelContent): Html {
  return html`<div class="label">
    ${renderQrCode(code)}
    <div class="text">
      <div class="code">${code}</div>
      <div class="name">${name}</div>
      <div class="location">${location}</div>
    </div>
  </div>`;
}

/** Returns an A4 document with three labels per row. Each QR code holds its material's code. */
export function buildLabelPage(title: string, materials: LabelContent[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: A4;
            margin: 8mm;
          }
          body {
            margin: 0;
            font-family: sans-serif;
            font-size: 0;
            /* Each row of labels is one line, and the default of 2 would leave a page a row short. */
            widows: 1;
          }
          .label {
            display: inline-flex;
            align-items: center;
            box-sizing: border-box;
            width: 33.3%;
            height: 38mm;
            padding: 1mm;
            overflow: hidden;
            vertical-align: top;
            border: 0.2mm dashed silver;
            break-inside: avoid;
            font-size: 9pt;
          }
          svg {
            flex: none;
            width: 30mm;
            height: 30mm;
          }
          .text {
            min-width: 0;
            max-height: 100%;
            overflow: hidden;
            overflow-wrap: anywhere;
          }
          .code {
            max-height: 3.6em;
            overflow: hidden;
            font-size: 11pt;
            line-height: 1.2;
            font-weight: bold;
          }
          .name {
            max-height: 4.8em;
            margin: 1mm 0;
            overflow: hidden;
            line-height: 1.2;
          }
          .location {
            overflow: hidden;
            white-space: nowrap;
            text-overflow: ellipsis;
          }
        </style>
      </head>
      <body>
        ${materials.map(renderLabel)}
      </body>
    </html>`.text;
}
