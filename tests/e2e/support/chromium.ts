import which from "which";

function findChromium(): string {
  const commands = [process.env.CHROMIUM_PATH, "chromium", "chromium-browser", "google-chrome"];
  const path = commands
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return path;
}

export const launchOptions = { executablePath: findChromium(), args: ["--disable-quic"] };
