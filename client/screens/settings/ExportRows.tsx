import type { ReactElement } from "react";

import { BottomSheet } from "@/components/BottomSheet";
import { Label } from "@/components/Label";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useExports } from "@/hooks/settings/useExports";
import { wording } from "@/constants/wording";

const words = wording.settings;

export function ExportRows(): ReactElement {
  const { runs, unsent, files, error, ...actions } = useExports();
  return (
    <>
      <RowGroup title={words.exports}>
        <Row
          icon="file-text"
          title={words.exportLog}
          detail={words.logHint(runs)}
          disabled={runs === 0}
          onPress={actions.shareLog}
        />
        <Row
          icon="life-buoy"
          title={words.exportUnsent}
          detail={words.unsentHint(unsent)}
          disabled={unsent === 0}
          onPress={actions.listFiles}
        />
      </RowGroup>
      {files && (
        <BottomSheet title={words.exportUnsent} onClose={actions.closeFiles}>
          <Label variant="small" tone="muted">
            {words.rescueHelp}
          </Label>
          {error && <Notice icon="alert-circle" tone="error" title={error} />}
          <RowGroup>
            {files.map((file) => (
              <Row
                key={file.kind}
                icon="share"
                title={words.files[file.kind]}
                detail={words.items(file.count)}
                onPress={() => actions.shareFile(file)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
