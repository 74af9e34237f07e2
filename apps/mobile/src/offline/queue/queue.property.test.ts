import { buildUser } from "@dev/testing/builders";
import { buildMoveEntry, serveStock } from "@dev/testing/stockFixture";
import { TestPhone } from "@dev/testing/TestPhone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { checkServerAndSend } from "./queueSender";
import { selectQueueEntries } from "./queueSlice";
import { submitEntry } from "./queueThunks";

const entryCount = 200;

const stepArbitrary = fc.record({
  direction: fc.constantFrom("in", "out"),
  network: fc.constantFrom(
    "online",
    "online",
    "offline",
    "timeout",
    "responseLost",
    "responsePending",
  ),
  checksServerFirst: fc.boolean(),
  expiresToken: fc.boolean(),
  restartsAfterwards: fc.boolean(),
});

it("applies each of 200 entries once or shows its refusal, through faults and restarts", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: entryCount, maxLength: entryCount });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await AsyncStorage.clear();
    const phone = new TestPhone();
    const ledger = serveStock(phone.server, 0);
    let store = await phone.startSignedInStore(buildUser());
    const refusedInForm: number[] = [];

    for (const [index, step] of steps.entries()) {
      // Each entry has a quantity of its own, which identifies it.
      const quantity = index + 1;
      if (step.checksServerFirst) {
        phone.network = "online";
        await store.dispatch(checkServerAndSend());
      }
      if (step.expiresToken) phone.server.sessions.expireAccessTokens();
      phone.network = step.network;
      store
        .dispatch(submitEntry(buildMoveEntry(step.direction, quantity)))
        .catch(() => refusedInForm.push(quantity));
      await jest.advanceTimersByTimeAsync(3000);
      // A response that never arrives stands for an app that was killed during its request.
      if (step.restartsAfterwards || step.network === "responsePending")
        store = await phone.startStore();
    }
    phone.network = "online";
    await store.dispatch(checkServerAndSend());

    const applied = ledger.moves.map((move) => move.quantity);
    const refusedInQueue = selectQueueEntries(store.getState())
      .filter((entry) => entry.status === "refused")
      .map((entry) => Number(entry.body.quantity));
    const accountedFor = [...applied, ...refusedInForm, ...refusedInQueue].sort((a, b) => a - b);
    expect(accountedFor).toEqual(steps.map((_step, index) => index + 1));
  });

  await fc.assert(property, { seed: 2027, numRuns: 3, endOnFailure: true });
});
