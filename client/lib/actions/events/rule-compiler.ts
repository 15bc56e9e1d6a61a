type Adapter = typeof import("@shared/rules/events/rule-engine");

/** The engine is large, so it is evaluated only when a program with rules is opened. */
export async function loadRuleCompiler(): Promise<Adapter> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@shared/rules/events/rule-engine") as Adapter;
}
