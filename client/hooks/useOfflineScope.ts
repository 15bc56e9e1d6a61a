import { useMemo } from "react";

import type { OrgUnit } from "@shared/models/form-metadata";
import { nameOf } from "@shared/rules/catalog";
import { MAX_OFFLINE_UNITS, offlineUnits } from "@shared/rules/coverage";
import { lineage } from "@shared/rules/units";

import { chooseScope } from "@/lib/actions/offline-range";
import { inBackground } from "@/lib/actions/trouble";
import { COVERAGE } from "@/lib/storage/account-records";

import { useRecord, useSession } from "./useSession";

interface OfflineScope {
  kept: { id?: string; name: string; units: number } | null;
  /** The units whose subtree is small enough to keep. */
  candidates: OrgUnit[];
  choose(unit: string): void;
}

/** The part of a large tree that is kept offline; `null` if the user's whole tree is. */
export function useOfflineScope(): OfflineScope | null {
  const session = useSession();
  const { catalog } = session;
  const { scope } = useRecord(COVERAGE);
  return useMemo(() => {
    const all = [...catalog.organisationUnits.values()];
    if (all.length <= MAX_OFFLINE_UNITS) return null;
    const sizes = new Map<string, number>();
    for (const id of all.flatMap(lineage))
      sizes.set(id, (sizes.get(id) ?? 0) + 1);
    const kept = offlineUnits({ scope, areas: [] }, catalog);
    return {
      kept: kept && {
        id: scope?.[0],
        name: nameOf(catalog, scope?.[0] ?? ""),
        units: kept.length,
      },
      candidates: all.filter(
        ({ id }) => (sizes.get(id) ?? 0) <= MAX_OFFLINE_UNITS,
      ),
      choose: (unit) => inBackground(chooseScope(session, unit)),
    };
  }, [catalog, scope, session]);
}
