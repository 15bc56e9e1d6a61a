import type { Catalog, Field } from "@shared/rules/catalog";

export interface Focusable {
  focus(): void;
}

/** How controls reach their form. It is stable, so that one cell's change redraws no other. */
export interface FormHandlers {
  type(id: string, text: string): void;
  /** The field was left, or `text` was chosen for it. Resolves once that is stored or has failed. */
  commit(id: string, text?: string): Promise<void>;
  register(id: string, input: Focusable | null): void;
  /** The keyboard's Next key. */
  next(id: string): void;
}

export interface ControlProps {
  id: string;
  field: Field;
  /** The accessible name. */
  name: string;
  /** The stored value, or the draft that stands in its place. */
  text: string;
  invalid: boolean;
  readOnly: boolean;
  catalog: Catalog;
  handlers: FormHandlers;
}
