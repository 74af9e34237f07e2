import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { readStored, writeStored } from "./storage";

it("round-trips a value larger than one Android key", async () => {
  const value = "Ventil 阀门 🔧".repeat(150_000);

  await writeStored("large", value);

  expect((await readStored("large", z.string())) === value).toBe(true);
});

it("keeps each key under 2 MB", async () => {
  await writeStored("large", "阀".repeat(1_500_000));

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...rows.map(([, text]) => Buffer.byteLength(text ?? "")))).toBeLessThan(
    2_000_000,
  );
});

it("ignores a value of another shape", async () => {
  await writeStored("count", "seven");

  expect(await readStored("count", z.number())).toBeUndefined();
});
