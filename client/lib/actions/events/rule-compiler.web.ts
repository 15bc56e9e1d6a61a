type Adapter = typeof import("@shared/rules/events/rule-engine");

export function loadRuleCompiler(): Promise<Adapter> {
  return import("@shared/rules/events/rule-engine");
}
