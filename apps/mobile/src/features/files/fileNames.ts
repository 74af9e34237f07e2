/** At four bytes each, these and an extension stay below the 255 bytes that file systems allow. */
const maxStemLength = 60;
const maxUploadNameLength = 200;

function splitExtension(name: string): [stem: string, extension: string] {
  const extension = /\.[a-z0-9]{1,10}$/i.exec(name)?.[0] ?? "";
  return [name.slice(0, name.length - extension.length), extension];
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

export function getExtension(name: string): string {
  return splitExtension(name)[1].toLowerCase();
}

/** Turns a display name into one path segment that is valid on Android and iOS. */
export function sanitiseFileName(name: string): string {
  const [stem, extension] = splitExtension(name.replace(/[\p{Cc}\p{Cf}/\\:*?"<>|%#]/gu, "_"));
  const visibleStem = truncateText(stem.replace(/^[.\s]+/, ""), maxStemLength).trim();
  return (visibleStem || "file") + extension;
}

/** Fits a picked file's name to the server's rules and keeps its extension. */
export function toUploadName(name: string): string {
  const [stem, extension] = splitExtension(name.replace(/\p{Cc}/gu, " "));
  return truncateText(stem, maxUploadNameLength - extension.length) + extension;
}
