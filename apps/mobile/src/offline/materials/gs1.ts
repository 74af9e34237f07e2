const gtinLength = 14;
const gtinIdentifier = "01";
const elementSeparator = "\u001d";

const symbologyPattern = /^\][A-Za-z]\d/;
const digitalLinkPattern = /^https?:\/\/[^?#]+?\/01\/(\d+)(?:[/?#]|$)/i;
const bracketedPattern = /\(01\)(\d{14})(?:\(|$)/;
const gtinPattern = /^(?:\d{8}|\d{12,14})$/;

/** The symbologies that carry a GTIN of one length: EAN-13 and EAN-8. */
const digitCountsBySymbology: Record<string, number> = { "]E0": 13, "]E4": 8 };

/** The elements of predefined length, application identifier included. Others end at a separator. */
const fixedLengthElementPattern =
  /^(?:00.{18}|(?:0[1-3]|41).{14}|04.{16}|20..|1[1-9].{6}|3[1-6].{8})/;

/** Returns the value by which barcodes are compared: the GTIN-14, or the trimmed lower-case text. */
export function buildLookupKey(barcode: string): string {
  return findGtin(barcode) ?? barcode.trim().toLowerCase();
}

/** Returns the valid GTIN-14 in a plain GTIN, a GS1 element string or a GS1 Digital Link. */
export function findGtin(scan: string): string | undefined {
  const digits = extractCandidate(scan.trim());
  if (!digits || !gtinPattern.test(digits)) return undefined;
  const gtin14 = digits.padStart(gtinLength, "0");
  return hasValidCheckDigit(gtin14) ? gtin14 : undefined;
}

/** Removes the prefix, such as "]C1", with which a hardware scanner names the type of code. */
export function removeSymbologyIdentifier(scan: string): string {
  return scan.replace(symbologyPattern, "");
}

function extractCandidate(scan: string): string | undefined {
  const data = removeSymbologyIdentifier(scan);
  const digitCount = digitCountsBySymbology[scan.slice(0, 3)];
  if (digitCount !== undefined && data.length !== digitCount) return undefined;
  if (gtinPattern.test(data)) return data;
  const match = digitalLinkPattern.exec(data) ?? bracketedPattern.exec(data);
  return match?.[1] ?? findGtinElement(data);
}

function findGtinElement(elementString: string): string | undefined {
  for (let segment of elementString.split(elementSeparator)) {
    for (;;) {
      const element = fixedLengthElementPattern.exec(segment)?.[0];
      if (!element) break;
      if (element.startsWith(gtinIdentifier)) return element.slice(gtinIdentifier.length);
      segment = segment.slice(element.length);
    }
  }
  return undefined;
}

function hasValidCheckDigit(gtin14: string): boolean {
  const weightedSum = [...gtin14].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}
