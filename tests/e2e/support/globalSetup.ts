import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";
import { previewDirectory, rootDirectory, serverBinary } from "./paths";

const runCommand = promisify(execFile);

/** Builds the server's and the app's dev entries, and serves the app. E2E_SKIP_BUILD reuses them. */
export default async function buildAndServe() {
  if (!process.env.E2E_SKIP_BUILD) {
    await Promise.all([
      runCommand("go", ["build", "-o", serverBinary, "./dev/server"], {
        cwd: join(rootDirectory, "apps/api"),
      }),
      runCommand(
        "npx",
        ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", previewDirectory],
        {
          cwd: join(rootDirectory, "apps/mobile/dev"),
          env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        },
      ),
    ]);
  }
  const previewServer = createServer(sirv(previewDirectory, { single: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(previewServer, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  return () => void previewServer.close();
}
