import type { Page } from "@playwright/test";

const minTargetSize = 44;
const minContrastRatio = 4.5;
/** Matches Text elements, which react-native-web renders as spans when they are nested. */
const textSelector = "[dir=auto], [dir=auto] span";

/** Lists the visible screen's small targets, unnamed controls and low-contrast text. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const problems = [...(await findControlProblems(page)), ...(await findContrastProblems(page))];
  return [...new Set(problems)];
}

function findControlProblems(page: Page): Promise<string[]> {
  const roles = ["button", "link", "tab", "radio", "checkbox", "switch"];
  const selector = [...roles.map((role) => `[role=${role}]`), "input", "textarea"].join();
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls.flatMap((control) => {
          if (control.closest("[aria-hidden=true]")) return [];
          const name = (control.ariaLabel || control.innerText).replace(/\s+/g, " ").slice(0, 40);
          const role = control.role ?? control.localName;
          // The label in a switch's row toggles it too.
          const target = role === "switch" ? control.parentElement?.parentElement : control;
          const { offsetWidth: width, offsetHeight: height } = target ?? control;
          return [
            ...(name ? [] : [`no accessible name: ${role}`]),
            ...(Math.min(width, height) < minSize
              ? [`target ${width}x${height}: ${role} "${name}"`]
              : []),
          ];
        }),
      minTargetSize,
    );
}

async function findContrastProblems(page: Page): Promise<string[]> {
  const texts = await page
    .locator(textSelector)
    .filter({ visible: true, hasText: /\S/ })
    .evaluateAll((elements: HTMLElement[]) =>
      // WCAG exempts the text of disabled controls.
      elements
        .filter((element) => !element.closest("[aria-disabled=true]"))
        .map((element) => {
          const backgrounds = [];
          for (let layer: Element | null = element; layer; layer = layer.parentElement) {
            backgrounds.unshift(getComputedStyle(layer).backgroundColor);
          }
          const { color } = getComputedStyle(element);
          return { text: element.innerText.slice(0, 40), color, backgrounds };
        }),
    );
  return texts.flatMap(({ text, color, backgrounds }) => {
    const luminances = [backgrounds, [...backgrounds, color]].map(blendColors).map(getLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < minContrastRatio ? [`contrast ${ratio.toFixed(2)}: "${text}"`] : [];
  });
}

/** Composites CSS rgb() or rgba() colours over white, first to last, into RGB channels. */
function blendColors(cssColors: string[]): number[] {
  return cssColors.reduce(
    (channels, cssColor) => {
      const components = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
      const alpha = components[3] ?? 1;
      return channels.map((value, index) => alpha * (components[index] ?? 0) + (1 - alpha) * value);
    },
    [255, 255, 255],
  );
}

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The app's maxFontSizeMultiplier values by selector, since react-native-web drops that prop. */
const maxScalesBySelector = {
  "a[role=tab] *": 1.2,
  "[role=group][aria-label^='Current step'] *": 1.4,
  ".text-figure, .text-brand": 1.5,
  // A chip, a chart's tooltip and a table's column heading.
  ".shrink.rounded-full > *": 1.4,
  ".shrink.bg-text > *": 1.3,
  ".w-16[aria-hidden]": 1.1,
};

/**
 * Doubles the text size until the next reload, within the app's limits. Layouts that read fontScale
 * keep their normal form, since it is always 1 in a browser.
 */
export async function enlargeText(page: Page) {
  const texts = page.locator(`${textSelector}, input, textarea`);
  await texts.evaluateAll((elements: HTMLElement[], maxScales) => {
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight, webkitLineClamp } = getComputedStyle(element);
      const { top, width, height } = (element.parentElement ?? element).getBoundingClientRect();
      const isAvatar = width === height && /^\p{Lu}{1,2}$/u.test(element.innerText);
      const isInHeader = top < 56;
      const maxScale = maxScales.find(([selector]) => element.matches(selector))?.[1] ?? 2;
      const scale = isAvatar ? 1.2 : isInHeader ? 1.4 : maxScale;
      return { element, fontSize, lineHeight, lineLimit: Number(webkitLineClamp), scale };
    });
    for (const { element, fontSize, lineHeight, lineLimit, scale } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      if (lineLimit) element.style.webkitLineClamp = String(Math.floor(lineLimit * scale));
    }
  }, Object.entries(maxScalesBySelector));
}
