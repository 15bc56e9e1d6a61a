import { type ReactElement, useState } from "react";

import { nameOf } from "@shared/rules/catalog";

import { ActionButton } from "@/components/ActionButton";
import { UnitSheet } from "@/components/UnitSheet";
import { wording } from "@/constants/wording";

import type { ControlProps } from "./control-props";
import { SelectBox } from "./SelectBox";

export function UnitControl({
  id,
  field,
  name,
  text,
  invalid,
  readOnly,
  catalog,
  handlers,
}: ControlProps): ReactElement {
  const [open, setOpen] = useState(false);
  function choose(unit: string): void {
    setOpen(false);
    void handlers.commit(id, unit);
  }
  return (
    <>
      <SelectBox
        name={name}
        shown={text && nameOf(catalog, text)}
        invalid={invalid}
        readOnly={readOnly}
        onPress={() => setOpen(true)}
      />
      {open && (
        <UnitSheet
          catalog={catalog}
          title={field.label}
          chosen={text}
          footer={
            text && (
              <ActionButton
                kind="secondary"
                label={wording.inputs.clear}
                onPress={() => choose("")}
              />
            )
          }
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
