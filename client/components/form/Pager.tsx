import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touch } from "@/components/Touch";
import { STATUSES } from "@/constants/statuses";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

export interface PageSummary {
  title: string;
  answered: number;
  fields: number;
  errors: number;
}

type PagerProps = {
  page: number;
  count: number;
  /** Called only while the list of pages is open. */
  summarise: () => PageSummary[];
  onPage: (page: number) => void;
};

const words = wording.form;

export function Pager({
  page,
  count,
  summarise,
  onPage,
}: PagerProps): ReactElement {
  const [listing, setListing] = useState(false);
  return (
    <View style={styles.row}>
      <ActionButton
        kind="secondary"
        label={words.prev}
        disabled={page === 0}
        onPress={() => onPage(page - 1)}
      />
      <Touch
        onPress={() => setListing(true)}
        style={[styles.row, styles.place]}
      >
        <Label variant="row">{words.page(page + 1, count)}</Label>
        <Icon name="chevron-up" size={16} tone="muted" />
      </Touch>
      <ActionButton
        kind="secondary"
        label={words.next}
        disabled={page >= count - 1}
        onPress={() => onPage(page + 1)}
      />
      {listing && (
        <ChoiceSheet
          title={words.pages}
          chosen={[String(page)]}
          choices={summarise().map(
            ({ title, answered, fields, errors }, at) => ({
              id: String(at),
              label: title,
              detail: words.answered(answered, fields),
              badges:
                errors > 0
                  ? [{ ...STATUSES.error, word: words.errors(errors) }]
                  : [],
            }),
          )}
          onChoose={(id) => {
            setListing(false);
            onPage(Number(id));
          }}
          onClose={() => setListing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  place: { flex: 1, justifyContent: "center" },
});
