import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Client } from "pg";
import { rootDirectory, serverBinary } from "./paths";

const environmentFile = join(rootDirectory, ".env");
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export type RunningServer = { url: string; stop: () => Promise<void> };

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432");
  url.pathname = databaseName;
  return url.href;
}

/** Starts the server's dev entry on a database and a port of its own. */
export async function startServer(options: {
  isDemo?: boolean;
  smtpPort?: number;
  /** Starts on a copy of this database instead of an empty one. */
  templateName?: string;
}): Promise<RunningServer> {
  const databaseName = `rondel_e2e_${randomUUID().replaceAll("-", "")}`;
  if (options.templateName) {
    await runStatement(
      `CREATE DATABASE ${databaseName} TEMPLATE ${options.templateName} STRATEGY FILE_COPY`,
    );
  }
  const fileDirectory = await mkdtemp(join(tmpdir(), "rondel-e2e-"));
  // After 06:00 the scheduler would send its reminders in the middle of a test.
  const flags = ["-jobs=false", `-demo=${options.isDemo ?? false}`];
  const serverProcess = spawn(serverBinary, flags, {
    cwd: rootDirectory,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      LISTEN_ADDRESS: "127.0.0.1:0",
      FILE_DIRECTORY: fileDirectory,
      SMTP_HOST: options.smtpPort ? "127.0.0.1" : "",
      SMTP_PORT: String(options.smtpPort ?? 25),
      SMTP_FROM: "rondel@example.com",
      SMTP_USERNAME: "",
      SMTP_SECURITY: "none",
    },
  });
  serverProcess.stdout.resume();
  const exit = once(serverProcess, "exit");
  return {
    url: `http://${await waitForAddress(serverProcess)}`,
    async stop() {
      serverProcess.kill("SIGKILL");
      await exit;
      await runStatement(
        `DROP DATABASE ${databaseName}${options.isDemo ? "_demo" : ""} WITH (FORCE)`,
      );
      await rm(fileDirectory, { recursive: true });
    },
  };
}

function waitForAddress(serverProcess: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let log = "";
    serverProcess.stderr.on("data", (chunk: Buffer) => {
      log = log.slice(-4000) + chunk.toString();
      const address = /listening address=(\S+)\n/.exec(log)?.[1];
      if (address) resolve(address);
    });
    serverProcess.on("close", () => reject(new Error(`The server exited:\n${log}`)));
  });
}

async function runStatement(statement: string) {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect();
  await client.query(statement);
  await client.end();
}
