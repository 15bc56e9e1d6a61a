import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from "drizzle-orm/pg-core";

export const settings = pgTable("settings", {
  name: text("name").primaryKey(),
  value: text("value").notNull(),
});

/** Metadata objects as they were imported. `kind` is the name of their list in the API. */
export const metadata = pgTable(
  "metadata",
  {
    kind: text("kind").notNull(),
    id: text("id").notNull(),
    body: jsonb("body")
      .$type<{ id: string; [property: string]: unknown }>()
      .notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

export const users = pgTable("users", {
  id: text("id").primaryKey(),
  username: text("username").notNull(),
  /** The username in lower case. */
  login: text("login").notNull().unique(),
  name: text("name").notNull(),
  passwordHash: text("password_hash").notNull(),
  phoneNumber: text("phone_number"),
  disabled: boolean("disabled").notNull(),
  units: text("units").array().notNull(),
  authorities: text("authorities").array().notNull(),
  /** `null` allows every form that the user's units report. */
  dataSets: text("data_sets").array(),
  programs: text("programs").array(),
});

export const dataValues = pgTable(
  "data_values",
  {
    unit: text("unit").notNull(),
    period: text("period").notNull(),
    element: text("element").notNull(),
    combo: text("combo").notNull(),
    attribute: text("attribute").notNull(),
    periodStart: date("period_start").notNull(),
    periodEnd: date("period_end").notNull(),
    value: text("value"),
    comment: text("comment"),
    followup: boolean("followup").notNull(),
    deleted: boolean("deleted").notNull(),
    storedBy: text("stored_by").notNull(),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull(),
    updatedAt: timestamp("updated_at", { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({
      name: "data_values_key",
      columns: [
        table.unit,
        table.period,
        table.element,
        table.combo,
        table.attribute,
      ],
    }),
    index("data_values_by_start").on(table.unit, table.periodStart),
    index("data_values_by_change").on(table.updatedAt),
  ],
);

export const registrations = pgTable(
  "registrations",
  {
    dataSet: text("data_set").notNull(),
    unit: text("unit").notNull(),
    period: text("period").notNull(),
    attribute: text("attribute").notNull(),
    periodStart: date("period_start").notNull(),
    periodEnd: date("period_end").notNull(),
    completed: boolean("completed").notNull(),
    date: date("date").notNull(),
    storedBy: text("stored_by").notNull(),
  },
  (table) => [
    primaryKey({
      name: "registrations_key",
      columns: [table.dataSet, table.unit, table.period, table.attribute],
    }),
  ],
);

export const events = pgTable(
  "events",
  {
    id: text("id").primaryKey(),
    program: text("program").notNull(),
    stage: text("stage").notNull(),
    unit: text("unit").notNull(),
    attribute: text("attribute").notNull(),
    occurred: date("occurred").notNull(),
    status: text("status").$type<"ACTIVE" | "COMPLETED">().notNull(),
    /** Answers by data element id. */
    values: jsonb("values").$type<Record<string, string>>().notNull(),
    geometry: jsonb("geometry"),
    completedAt: timestamp("completed_at", { withTimezone: true }),
    completedBy: text("completed_by"),
    updatedAt: timestamp("updated_at", { withTimezone: true }).notNull(),
    updatedBy: text("updated_by").notNull(),
    deleted: boolean("deleted").notNull().default(false),
  },
  (table) => [
    index("events_by_change").on(table.program, table.unit, table.updatedAt),
  ],
);
