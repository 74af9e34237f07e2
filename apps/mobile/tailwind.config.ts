import { join } from "node:path";
import type { Config } from "tailwindcss";
import { colors, fontFamilies } from "./src/theme/tokens";

export default {
  content: [
    join(__dirname, "{app,src}/**/*.tsx"),
    join(__dirname, "src/components/*.ts"),
    join(__dirname, "dev/*.tsx"),
  ],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module types.
  presets: [require("nativewind/preset") as Config],
  darkMode: "class",
  // Each weight of Inter is a font family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    fontFamily: fontFamilies,
    fontSize: {
      caption: ["12px", "16px"],
      body: ["14px", "20px"],
      control: ["16px", "22px"],
      title: ["18px", "24px"],
      figure: ["28px", "34px"],
      brand: ["36px", "44px"],
    },
    extend: { borderRadius: { control: "8px", card: "12px", sheet: "16px" } },
  },
} satisfies Config;
