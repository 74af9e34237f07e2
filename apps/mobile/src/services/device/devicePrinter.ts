import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import type { Printer } from "../types";

/** A4 in points. expo-print defaults to US Letter. */
const pageSize = { width: 595, height: 842 };

const pointsPerMillimetre = 72 / 25.4;
const pageMarginPattern = /@page\s*\{[^}]*margin:\s*([\d.]+)mm(?:\s+([\d.]+)mm)?/;

/** iOS ignores the document's `@page` margin (one or two values in mm) and reads `margins` instead. */
function createPrintOptions(html: string) {
  const [, verticalMm = "0", horizontalMm = verticalMm] = pageMarginPattern.exec(html) ?? [];
  const vertical = Math.round(Number(verticalMm) * pointsPerMillimetre);
  const horizontal = Math.round(Number(horizontalMm) * pointsPerMillimetre);
  const margins = { top: vertical, bottom: vertical, left: horizontal, right: horizontal };
  return { html, ...pageSize, margins };
}

export const devicePrinter: Printer = {
  async print(html) {
    try {
      await Print.printAsync(createPrintOptions(html));
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      const isCancelled =
        error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
      if (!isCancelled) throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await Print.printToFileAsync(createPrintOptions(html));
    const namedFile = new File(Paths.cache, fileName.replace(/[^\p{L}\p{N} ._-]/gu, "_"));
    await new File(uri).move(namedFile, { overwrite: true });
    await Sharing.shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
