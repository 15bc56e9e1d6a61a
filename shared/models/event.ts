import type { Failure } from "./delivery";

/** The part of an event that the user edits and the server stores. */
export interface EventContent {
  unit: string;
  /** The attribute option combo. */
  attribute: string;
  /** `yyyy-MM-dd`. */
  date: string;
  status: "ACTIVE" | "COMPLETED";
  /** Answers by data element id. An answer that a rule hides is not here. */
  values: Record<string, string>;
}

/** A change to an event that the server has not acknowledged. */
export interface PendingEvent {
  /** The page's edit counter at this change. A reply applies only while it is unchanged. */
  edit: number;
  /** ISO timestamp, for display only. */
  at: string;
  /** What the server held when this phone last saw the event; `null` if it never has. */
  base: EventContent | null;
  /** Versions that were sent with no answer, so the server may hold one. Stored before sending. */
  inTransit: EventContent[];
  /** The server is sure to refuse it as it is, so it waits here until these are dealt with. */
  needs?: { element?: string; message: string }[];
  /** Someone else changed the event; the user has to choose. */
  conflict?: { theirs: EventContent; by?: string; at?: string };
  /** `element` is the field that the server's message is about. */
  failure?: Failure & { element?: string };
}

/** The state of the form, which never leaves the phone. */
export interface EventFormState {
  page: number;
  /** Text that is not an answer, half typed or invalid, by data element id. */
  drafts: Record<string, string>;
  /** The day each invalid draft was refused. It is judged as of then, so a future date never turns valid. */
  refusedOn?: Record<string, string>;
  /** Answers that a rule hides, kept in case the field is shown again. */
  hidden: Record<string, string>;
}

export interface EventRecord extends EventContent {
  id: string;
  program: string;
  stage: string;
  /** Who completed it, and when, as an ISO timestamp. */
  completion?: { by: string; at: string };
  /** It was deleted on the server: kept, but in no count. */
  removed?: true;
  form?: EventFormState;
  /** Older versions whose requests were never answered, and could still land until this time. */
  late?: { versions: EventContent[]; until: string };
  /** Absent once the server has the event as it is here. */
  pending?: PendingEvent;
}

/** Some of one program's events, in the order they reached the phone. None ever changes page. */
export interface EventPage {
  edits: number;
  events: EventRecord[];
}

/** The server's copy of an event. */
export interface HeldEvent extends Pick<
  EventRecord,
  "id" | "program" | "stage" | "completion"
> {
  content: EventContent;
  deleted: boolean;
  /** Who changed it last, and when, as an ISO timestamp. */
  by?: string;
  at?: string;
  /** What an upload would erase if it were not sent back. */
  echo: { geometry?: unknown; completedAt?: string };
}
