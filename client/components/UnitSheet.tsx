import { type ReactElement, type ReactNode, useMemo, useState } from "react";

import type { OrgUnit } from "@shared/models/form-metadata";
import type { Catalog } from "@shared/rules/catalog";
import { childrenOf, lineage, parentOf } from "@shared/rules/units";

import { wording } from "@/constants/wording";

import { type Choice, ChoiceSheet } from "./ChoiceSheet";

type UnitSheetProps = {
  catalog: Catalog;
  /** The units that can be chosen; all of the user's by default. The tree leads to them. */
  units?: OrgUnit[];
  chosen?: string;
  title?: string;
  footer?: ReactNode;
  onChoose: (id: string) => void;
  onClose: () => void;
};

/** A tree this small opens fully, which saves taps. */
const SMALL_TREE = 30;

/** The user's organisation units as a tree, with search. */
export function UnitSheet({
  catalog,
  units,
  chosen,
  title = wording.picker.unit,
  ...rest
}: UnitSheetProps): ReactElement {
  const { offered, reachable, searchable } = useMemo(() => {
    const all = units ?? [...catalog.organisationUnits.values()];
    return {
      offered: new Set(all.map(({ id }) => id)),
      reachable: new Set(all.flatMap(lineage)),
      searchable: all.map((unit) => ({
        id: unit.id,
        label: unit.displayName,
        detail: parentOf(catalog, unit)?.displayName,
      })),
    };
  }, [catalog, units]);
  const [open, setOpen] = useState(() => {
    const current = catalog.organisationUnits.get(chosen ?? "");
    const tops = childrenOf(catalog, null).map(({ id }) => id);
    return new Set(
      reachable.size <= SMALL_TREE
        ? reachable
        : [...tops, ...(current ? lineage(current) : [])],
    );
  });

  const below = (id: string | null): OrgUnit[] =>
    childrenOf(catalog, id).filter((unit) => reachable.has(unit.id));
  const rows = (parent: string | null, depth: number): Choice[] =>
    below(parent).flatMap(({ id, displayName }) => [
      {
        id,
        label: displayName,
        disabled: !offered.has(id),
        branch: {
          depth,
          open: below(id).length > 0 ? open.has(id) : undefined,
        },
      },
      ...(open.has(id) ? rows(id, depth + 1) : []),
    ]);
  function toggle(id: string): void {
    const next = new Set(open);
    if (!next.delete(id)) next.add(id);
    setOpen(next);
  }
  return (
    <ChoiceSheet
      title={title}
      choices={rows(null, 0)}
      searchable={searchable}
      chosen={[chosen]}
      onToggleBranch={toggle}
      {...rest}
    />
  );
}
