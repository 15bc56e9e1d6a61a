import fc from "fast-check";

import { histories } from "./steps";
import { live } from "./world";

const numRuns = Number(process.env.SYNC_HISTORIES ?? 400);
const seed = Number(process.env.SYNC_SEED ?? 1);

test(
  `${numRuns} histories of work and faults lose nothing, and end in agreement`,
  () => fc.assert(fc.asyncProperty(histories, live), { numRuns, seed }),
  120_000 + numRuns * 1000,
);
