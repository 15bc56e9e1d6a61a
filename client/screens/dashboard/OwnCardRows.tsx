import { type ReactElement, useState } from "react";

import type { Card } from "@shared/models/chart";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { wording } from "@/constants/wording";

type OwnCardRowsProps = {
  card: Card;
  cards: Card[];
  onEdit: (card: Card) => void;
  onChange: (change: (cards: Card[]) => Card[]) => void;
  onDone: () => void;
};

const words = wording.dashboard;

export function OwnCardRows({
  card,
  cards,
  onEdit,
  onChange,
  onDone,
}: OwnCardRowsProps): ReactElement {
  const [removing, setRemoving] = useState(false);
  const at = cards.indexOf(card);
  /** `null` takes the card out. */
  function moveTo(place: number | null): void {
    onChange((all) => {
      const rest = all.filter(({ id }) => id !== card.id);
      return place === null
        ? rest
        : [...rest.slice(0, place), card, ...rest.slice(place)];
    });
    onDone();
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="edit-2"
          title={words.editCard}
          onPress={() => {
            onDone();
            onEdit(card);
          }}
        />
        {at > 0 && (
          <Row
            icon="arrow-up"
            title={words.moveUp}
            onPress={() => moveTo(at - 1)}
          />
        )}
        {at < cards.length - 1 && (
          <Row
            icon="arrow-down"
            title={words.moveDown}
            onPress={() => moveTo(at + 1)}
          />
        )}
        <Row
          icon="trash-2"
          tone="error"
          title={words.removeCard}
          onPress={() => setRemoving(true)}
        />
      </RowGroup>
      {removing && (
        <ConfirmSheet
          title={card.title}
          body={words.removeBody}
          action={words.removeCard}
          onConfirm={() => moveTo(null)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
