import { createStore } from "zustand";

import { withEntry } from "@shared/rules/collections";

import { describeError } from "@/lib/sync/describe-error";

/** Short enough that text survives a reload or kill that follows straight after the last key. */
const PAUSE_MS = 150;

const RETRY_MS = 5000;

export interface Typing {
  text: string;
  /** What the field held when the typing began. */
  over: string | null;
}

/** How a form stores what is typed into its fields. */
export interface FieldWriter {
  valueOf(field: string): string | null;
  /** Stores text that may be half typed. It must not become a value. */
  keepDraft(field: string, typing: Typing): Promise<unknown>;
  /** Stores the text of a field that has been left: as a value if it is one, or else as a draft. */
  commit(field: string, typing: Typing): Promise<unknown>;
}

export interface Unsaved {
  text: string;
  cause: string;
}

/** Holds typed text until it is stored. Aggregate and event forms both save through it. */
export class Autosave {
  /** Text whose write failed, by field. It stays on screen, and is tried again. */
  readonly unsaved = createStore<Record<string, Unsaved>>(() => ({}));

  private readonly typing = new Map<string, Typing>();
  private readonly writing = new Map<Typing, Promise<void>>();
  /** Typing whose field has been left, and so is no longer half typed. */
  private readonly left = new WeakSet<Typing>();
  private pause?: ReturnType<typeof setTimeout>;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly writer: FieldWriter) {}

  readonly type = (field: string, text: string): void => {
    const typing = this.note(field, text);
    clearTimeout(this.pause);
    this.pause = setTimeout(() => void this.keepDraft(field, typing), PAUSE_MS);
  };

  /** The field was left, or `text` was chosen for it. A failure shows in `unsaved`. */
  readonly commit = async (field: string, text?: string): Promise<void> => {
    const typing =
      text === undefined ? this.typing.get(field) : this.note(field, text);
    if (!typing) return;
    this.left.add(typing);
    const write = this.writing.get(typing) ?? this.write(field, typing);
    this.writing.set(typing, write);
    await write;
    this.writing.delete(typing);
  };

  /** Commits every field. Resolves to whether all typed text is now stored. */
  readonly flush = async (): Promise<boolean> => {
    await Promise.all(
      [...this.typing.keys()].map((field) => this.commit(field)),
    );
    return Object.keys(this.unsaved.getState()).length === 0;
  };

  /** Stops retrying, when the user has chosen to leave text that cannot be stored. */
  abandon(): void {
    clearTimeout(this.retry);
    this.typing.clear();
    this.unsaved.setState({}, true);
  }

  private note(field: string, text: string): Typing {
    const before = this.typing.get(field);
    const typing = {
      text,
      over: before ? before.over : this.writer.valueOf(field),
    };
    this.typing.set(field, typing);
    return typing;
  }

  private async keepDraft(field: string, typing: Typing): Promise<void> {
    if (this.typing.get(field) !== typing || this.left.has(typing)) return;
    try {
      await this.writer.keepDraft(field, typing);
    } catch (error) {
      return this.fail(field, typing, error);
    }
    this.unsaved.setState((all) => withEntry(all, field, null), true);
  }

  private async write(field: string, typing: Typing): Promise<void> {
    try {
      await this.writer.commit(field, typing);
    } catch (error) {
      return this.fail(field, typing, error);
    }
    const newer = this.typing.get(field);
    if (newer === typing) this.typing.delete(field);
    else if (newer) newer.over = this.writer.valueOf(field);
    this.unsaved.setState((all) => withEntry(all, field, null), true);
  }

  private fail(field: string, { text }: Typing, error: unknown): void {
    this.unsaved.setState({ [field]: { text, cause: describeError(error) } });
    clearTimeout(this.retry);
    this.retry = setTimeout(() => {
      for (const [each, typing] of this.typing) {
        void (this.left.has(typing)
          ? this.commit(each)
          : this.keepDraft(each, typing));
      }
    }, RETRY_MS);
  }
}
