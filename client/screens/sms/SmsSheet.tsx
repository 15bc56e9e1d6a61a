import type { ReactElement } from "react";
import { useNavigation } from "@react-navigation/native";

import { groupBy, unique } from "@shared/rules/collections";
import { smsSize } from "@shared/rules/sms/alphabet";
import type { SmsPlan } from "@shared/rules/sms/compose";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { Label } from "@/components/Label";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import type { SmsProgress, SmsSending } from "@/hooks/sms/useSmsSending";
import { wording } from "@/constants/wording";
import type { Navigation } from "@/navigation/routes";

const words = wording.sms;

type SmsSheetProps = { sending: SmsSending; progress: SmsProgress };

function LeftOutList({ leftOut, refusal }: SmsPlan): ReactElement {
  const groups = groupBy(leftOut, ({ reason }) => words.omissions[reason]);
  return (
    <RowGroup title={refusal === "compulsory" ? words.needed : words.leftOut}>
      {[...groups].map(([reason, values]) => (
        <Row
          key={reason}
          title={reason}
          detail={values.map(({ name }) => name).join("\n")}
        />
      ))}
    </RowGroup>
  );
}

function Buttons({ sending, progress }: SmsSheetProps): ReactElement {
  const { plan, sent, asking } = progress;
  if (sent > 0 && sent === plan.parts.length)
    return <ActionButton label={words.done} onPress={sending.close} />;
  if (!asking)
    return (
      <ActionButton
        icon="message-square"
        label={words.open}
        disabled={plan.refusal !== null || !sending.gateway}
        onPress={sending.compose}
      />
    );
  return (
    <>
      <Label variant="strong" role="status">
        {words.question}
      </Label>
      <ButtonRow>
        <ActionButton
          inRow
          kind="secondary"
          label={words.deny}
          onPress={sending.deny}
        />
        <ActionButton inRow label={words.confirm} onPress={sending.confirm} />
      </ButtonRow>
    </>
  );
}

export function SmsSheet({ sending, progress }: SmsSheetProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { gateway, close } = sending;
  const { plan, sent, error } = progress;
  const part = plan.parts[sent];
  const texted = unique(
    plan.parts
      .slice(0, sent)
      .flatMap(({ values }) => values.map(({ key }) => key)),
  );
  return (
    <BottomSheet
      title={words.send}
      onClose={close}
      footer={<Buttons sending={sending} progress={progress} />}
    >
      {error && <Notice icon="alert-circle" tone="error" title={error} />}
      {plan.refusal && (
        <Notice
          icon="slash"
          tone="warning"
          title={words.refusals[plan.refusal]}
        />
      )}
      {!gateway && (part ?? plan.refusal === "nothingUnsent") && (
        <Notice icon="slash" tone="warning" title={words.noGateway}>
          <ActionButton
            kind="secondary"
            label={words.openSettings}
            onPress={() => {
              close();
              navigation.navigate("Settings");
            }}
          />
        </Notice>
      )}
      {sent > 0 && (
        <Notice
          icon="message-square"
          tone="sms"
          title={wording.statuses.smsSent}
          body={words.sent(texted.length)}
        />
      )}
      {part && (
        <>
          <Panel>
            {plan.parts.length > 1 && (
              <Label variant="row" role="heading">
                {words.part(sent + 1, plan.parts.length)}
              </Label>
            )}
            {gateway ? (
              <Label variant="small" tone="muted">
                {words.to(gateway)}
              </Label>
            ) : null}
            <Label selectable>{part.text}</Label>
            <Label variant="caption" tone="muted">
              {words.size(smsSize(part.text))}
            </Label>
          </Panel>
          {plan.isRepeat && (
            <Notice icon="repeat" tone="sms" title={words.repeat} />
          )}
          <Label variant="small" tone={plan.completes ? "warning" : "muted"}>
            {plan.completes ? words.completes : words.staysOpen}
          </Label>
        </>
      )}
      {plan.leftOut.length > 0 && <LeftOutList {...plan} />}
    </BottomSheet>
  );
}
