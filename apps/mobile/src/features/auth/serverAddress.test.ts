import { parseServerAddress } from "./serverAddress";

describe("parseServerAddress", () => {
  it.each([
    ["quality.example.com", "https://quality.example.com"],
    [" HTTPS://Quality.Example.com:443/ ", "https://quality.example.com"],
    ["http://plant.test:8080", "http://plant.test:8080"],
    ["example.com/rondel/?from=mail", "https://example.com/rondel"],
  ])("normalises %j to %s", (address, expected) => {
    expect(parseServerAddress(address)).toBe(expected);
  });

  it.each(["", "https://", "two words", "ftp://example.com", "nadia@example.com"])(
    "rejects %j",
    (address) => {
      expect(parseServerAddress(address)).toBeUndefined();
    },
  );
});
