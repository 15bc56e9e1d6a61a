CREATE TABLE "data_values" (
	"unit" text NOT NULL,
	"period" text NOT NULL,
	"element" text NOT NULL,
	"combo" text NOT NULL,
	"attribute" text NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"value" text,
	"comment" text,
	"followup" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"stored_by" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "data_values_key" PRIMARY KEY("unit","period","element","combo","attribute")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"program" text NOT NULL,
	"stage" text NOT NULL,
	"unit" text NOT NULL,
	"attribute" text NOT NULL,
	"occurred" date NOT NULL,
	"status" text NOT NULL,
	"values" jsonb NOT NULL,
	"geometry" jsonb,
	"completed_at" timestamp with time zone,
	"completed_by" text,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "metadata" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"body" jsonb NOT NULL,
	CONSTRAINT "metadata_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"data_set" text NOT NULL,
	"unit" text NOT NULL,
	"period" text NOT NULL,
	"attribute" text NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"completed" boolean NOT NULL,
	"date" date NOT NULL,
	"stored_by" text NOT NULL,
	CONSTRAINT "registrations_key" PRIMARY KEY("data_set","unit","period","attribute")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"username" text NOT NULL,
	"login" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"phone_number" text,
	"disabled" boolean NOT NULL,
	"units" text[] NOT NULL,
	"authorities" text[] NOT NULL,
	"data_sets" text[],
	"programs" text[],
	CONSTRAINT "users_login_unique" UNIQUE("login")
);
--> statement-breakpoint
CREATE INDEX "data_values_by_start" ON "data_values" USING btree ("unit","period_start");--> statement-breakpoint
CREATE INDEX "data_values_by_change" ON "data_values" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "events_by_change" ON "events" USING btree ("program","unit","updated_at");