import { type ReactElement, useState } from "react";

import type { Card } from "@shared/models/chart";
import { ownCard } from "@shared/rules/charts/boards";
import { dataSetsBehind } from "@shared/rules/charts/figures";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { Chip } from "@/components/Chip";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { TextField } from "@/components/TextField";
import { useSeriesChoices } from "@/hooks/dashboard/useSeriesChoices";
import { useSession } from "@/hooks/useSession";
import { wording } from "@/constants/wording";

type CardEditorProps = {
  card?: Card;
  onSave: (card: Card) => void;
  onClose: () => void;
};

const words = wording.dashboard;

export function CardEditor({
  card,
  onSave,
  onClose,
}: CardEditorProps): ReactElement {
  const { catalog } = useSession();
  const { choices, labelOf } = useSeriesChoices();
  const [start] = useState(
    () =>
      card ??
      ownCard({
        id: `own${Date.now()}`,
        title: "",
        type: "bar",
        series: [],
        over: "periods",
      }),
  );
  const [draft, setDraft] = useState(start);
  const [open, setOpen] = useState<"series" | "discard" | null>(null);
  const [first] = draft.series;

  function save(): void {
    if (!first) return;
    const title = draft.title.trim() || labelOf(first);
    onSave(
      ownCard(
        { ...draft, title },
        dataSetsBehind(catalog, first)[0]?.periodType,
      ),
    );
  }

  function add(id: string): void {
    const added = choices
      .filter((choice) => choice.id === id)
      .map(({ series }) => series);
    setDraft({ ...draft, series: [...draft.series, ...added] });
    setOpen(null);
  }

  return (
    <BottomSheet
      title={card ? words.editCard : words.addCard}
      onClose={() => (draft === start ? onClose() : setOpen("discard"))}
      footer={
        <ActionButton label={words.save} disabled={!first} onPress={save} />
      }
    >
      <TextField
        label={words.cardTitle}
        value={draft.title}
        placeholder={first && labelOf(first)}
        onChangeText={(title) => setDraft({ ...draft, title })}
      />
      <RowGroup title={words.series}>
        {draft.series.map((series, at) => (
          <Row
            key={at}
            title={labelOf(series)}
            trailing={
              <IconButton
                icon="x"
                label={words.removeSeries(labelOf(series))}
                onPress={() =>
                  setDraft({
                    ...draft,
                    series: draft.series.filter((_, each) => each !== at),
                  })
                }
              />
            }
          />
        ))}
        <Row
          icon="plus"
          title={words.addSeries}
          onPress={() => setOpen("series")}
        />
      </RowGroup>
      <Label variant="overline" tone="muted">
        {words.compare}
      </Label>
      <ButtonRow>
        {(["periods", "units"] as const).map((over) => (
          <Chip
            key={over}
            label={words.over[over]}
            chosen={draft.over === over}
            onPress={() => setDraft({ ...draft, over })}
          />
        ))}
      </ButtonRow>
      {open === "series" && (
        <ChoiceSheet
          title={words.series}
          choices={choices}
          onChoose={add}
          onClose={() => setOpen(null)}
        />
      )}
      {open === "discard" && (
        <ConfirmSheet
          title={words.discard}
          body={words.discardBody}
          action={words.discard}
          onConfirm={onClose}
          onClose={() => setOpen(null)}
        />
      )}
    </BottomSheet>
  );
}
