import type { Printer } from "@/services/types";

/** expo-print would print the app's own page in a browser, so the document opens in a new tab. */
function openDocument(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  return Promise.resolve();
}

export const browserPrinter: Printer = { print: openDocument, sharePdf: openDocument };
