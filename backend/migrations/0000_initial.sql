CREATE TABLE "devices" (
	"device_token" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"environment" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_tombstones" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_tombstones_owner_id_updated_at_pk" PRIMARY KEY("owner_id","updated_at")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"dot_id" uuid NOT NULL,
	"token" text NOT NULL,
	"idempotency_key" text,
	"note" text,
	"has_photo" boolean NOT NULL,
	"read" boolean NOT NULL,
	"reply" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owner_subscriptions" (
	"owner_id" uuid NOT NULL,
	"subscription_id" text NOT NULL,
	CONSTRAINT "owner_subscriptions_owner_id_subscription_id_pk" PRIMARY KEY("owner_id","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "owners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"tier" text NOT NULL,
	"downgraded_at" timestamp (3) with time zone,
	"mute_schedule" jsonb,
	"last_change_at" timestamp (3) with time zone,
	"revision" integer NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "owners_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"dot_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"purchased_at" timestamp (3) with time zone NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"grace_period_expires_at" timestamp (3) with time zone,
	"is_entitled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"dot_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"label" text NOT NULL,
	"active" boolean NOT NULL,
	"paused_by_downgrade" boolean NOT NULL,
	"notes_allowed" boolean NOT NULL,
	"photos_allowed" boolean NOT NULL,
	"recent_ring_times" timestamp (3) with time zone[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dot_created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_tombstones" ADD CONSTRAINT "event_tombstones_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_subscriptions" ADD CONSTRAINT "owner_subscriptions_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_subscriptions" ADD CONSTRAINT "owner_subscriptions_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_owner_index" ON "devices" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "events_sync_index" ON "events" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "events_history_index" ON "events" USING btree ("owner_id","read","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "events_idempotency_index" ON "events" USING btree ("token","idempotency_key") WHERE "events"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "owner_subscriptions_subscription_index" ON "owner_subscriptions" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "pending_pushes_due_index" ON "pending_pushes" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tokens_version_index" ON "tokens" USING btree ("owner_id","dot_id","version");