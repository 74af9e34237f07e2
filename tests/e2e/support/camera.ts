import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { LaunchOptions } from "@playwright/test";
import { encode as encodeJpeg } from "jpeg-js";
import { create as createQrCode } from "qrcode";
import { launchOptions } from "./chromium";

/** The code that the camera sees. */
export const filmedCode = "MAT-0012";

const frameSize = 480;
const moduleSize = 5;

function renderQrFrame(text: string): Buffer {
  const { modules } = createQrCode(text);
  const margin = (frameSize - modules.size * moduleSize) / 2;
  const toModuleIndex = (pixelIndex: number) => Math.floor((pixelIndex - margin) / moduleSize);
  const isInCode = (moduleIndex: number) => moduleIndex >= 0 && moduleIndex < modules.size;
  const data = Buffer.alloc(frameSize * frameSize * 4, 0xc0);
  for (let y = 0; y < frameSize; y++) {
    for (let x = 0; x < frameSize; x++) {
      const [row, column] = [toModuleIndex(y), toModuleIndex(x)];
      const offset = (y * frameSize + x) * 4;
      if (isInCode(row) && isInCode(column) && modules.get(row, column))
        data.fill(0, offset, offset + 3);
    }
  }
  return encodeJpeg({ data, width: frameSize, height: frameSize }, 90).data;
}

/** A launchOptions fixture that gives Chromium a camera, which films a QR code of filmedCode. */
export async function launchWithCamera({}, use: (options: LaunchOptions) => Promise<void>) {
  const directory = await mkdtemp(join(tmpdir(), "rondel-camera-"));
  const videoPath = join(directory, "code.mjpeg");
  await writeFile(videoPath, renderQrFrame(filmedCode));
  await use({
    ...launchOptions,
    args: [
      ...launchOptions.args,
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  });
  await rm(directory, { recursive: true });
}
