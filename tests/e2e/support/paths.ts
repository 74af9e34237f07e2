import { join } from "node:path";

export const rootDirectory = join(__dirname, "../../..");
export const serverBinary = join(rootDirectory, ".data/e2e/server");
export const previewDirectory = join(rootDirectory, "apps/mobile/dev/dist");
export const screenshotDirectory = join(rootDirectory, "screenshots");
