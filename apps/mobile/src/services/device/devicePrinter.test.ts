import * as Print from "expo-print";
import { reportStyles } from "@/formatting/reportStyles";
import { devicePrinter } from "./devicePrinter";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

it.each([
  ["one value", "@page { size: A4; margin: 8mm; }", { top: 23, bottom: 23, left: 23, right: 23 }],
  ["a report's two values", reportStyles.text, { top: 40, bottom: 40, left: 45, right: 45 }],
  ["no value", "body { margin: 4mm; }", { top: 0, bottom: 0, left: 0, right: 0 }],
])("converts an @page margin of %s to points", async (_name, html, margins) => {
  await devicePrinter.print(html);

  expect(Print.printAsync).toHaveBeenLastCalledWith({ html, width: 595, height: 842, margins });
});

it("resolves when the user closes the print dialog", async () => {
  const error = Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" });
  jest.mocked(Print.printAsync).mockRejectedValueOnce(error);

  await expect(devicePrinter.print("")).resolves.toBeUndefined();
});
