import { memo, type ReactElement } from "react";

import type { Option } from "@shared/models/form-metadata";
import { isFileType } from "@shared/rules/value-types";

import { Label } from "@/components/Label";
import { wording } from "@/constants/wording";

import type { ControlProps } from "./control-props";
import { CoordinateControl } from "./CoordinateControl";
import { DatedControl } from "./DatedControl";
import { OptionControl } from "./OptionControl";
import { TextControl } from "./TextControl";
import { UnitControl } from "./UnitControl";

const YES: Option = {
  id: "true",
  code: "true",
  displayName: wording.inputs.yes,
};
const NO: Option = {
  id: "false",
  code: "false",
  displayName: wording.inputs.no,
};
const FIXED_OPTIONS: Record<string, Option[]> = {
  BOOLEAN: [YES, NO],
  TRUE_ONLY: [YES],
};

/** The control that fits a field's value type, for aggregate and event forms alike. */
export const ValueControl = memo(function ValueControl(
  props: ControlProps,
): ReactElement {
  const { valueType, options = FIXED_OPTIONS[valueType] } = props.field;
  if (isFileType(valueType))
    return (
      <Label variant="small" tone="muted">
        {wording.inputs.unsupported}
      </Label>
    );
  if (options) return <OptionControl {...props} options={options} />;
  if (["DATE", "AGE", "TIME"].includes(valueType))
    return <DatedControl {...props} />;
  if (valueType === "COORDINATE") return <CoordinateControl {...props} />;
  return valueType === "ORGANISATION_UNIT" ? (
    <UnitControl {...props} />
  ) : (
    <TextControl {...props} />
  );
});
