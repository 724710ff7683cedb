CREATE TABLE "card_visits" (
	"owner_id" integer NOT NULL,
	"visitor" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_visits_owner_id_visitor_pk" PRIMARY KEY("owner_id","visitor")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"owner_id" integer PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"content" jsonb,
	"views" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "cards_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"token" text PRIMARY KEY NOT NULL,
	"owner_id" integer NOT NULL,
	"quote_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"owner_id" integer NOT NULL,
	"path" text NOT NULL,
	"png" "bytea" NOT NULL,
	CONSTRAINT "media_owner_id_path_pk" PRIMARY KEY("owner_id","path")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"owner_id" integer NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"authored" jsonb,
	"response" jsonb,
	"revision" uuid NOT NULL,
	"changed_at" bigint NOT NULL,
	CONSTRAINT "quotes_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "quotes_number" UNIQUE("owner_id","number")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" integer NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"data" jsonb,
	"changed_at" bigint NOT NULL,
	CONSTRAINT "records_owner_id_type_id_pk" PRIMARY KEY("owner_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" integer
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"owner_id" integer NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "uploads_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "users_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"uid" text NOT NULL,
	"profile" jsonb,
	"owner_key" text NOT NULL,
	"next_quote_number" integer DEFAULT 1 NOT NULL,
	"counter" bigint DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_uid_unique" UNIQUE("uid")
);
--> statement-breakpoint
ALTER TABLE "card_visits" ADD CONSTRAINT "card_visits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_owner" ON "links" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "quotes_changes" ON "quotes" USING btree ("owner_id","changed_at");--> statement-breakpoint
CREATE INDEX "records_changes" ON "records" USING btree ("owner_id","changed_at");--> statement-breakpoint
CREATE INDEX "sessions_owner" ON "sessions" USING btree ("owner_id");