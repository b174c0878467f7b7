CREATE TABLE "calendar_feeds" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"name" text,
	"reminder_minutes" integer,
	"refreshed_at" timestamp(3) with time zone,
	"last_error" text,
	"has_link" boolean,
	CONSTRAINT "calendar_feeds_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "feed_event_notes" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"type" text,
	"notes" text,
	"reminder_minutes" integer,
	"hidden" boolean,
	CONSTRAINT "feed_event_notes_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "feed_events" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"feed_id" text,
	"source_key" text,
	"type" text,
	"title" text,
	"start" text,
	"end" text,
	"all_day" boolean,
	"cancelled" boolean,
	"location" text,
	"opponent" text,
	"home_away" text,
	CONSTRAINT "feed_events_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "feed_links" (
	"family_id" text NOT NULL,
	"feed_id" text NOT NULL,
	"url" text NOT NULL,
	CONSTRAINT "feed_links_family_id_feed_id_pk" PRIMARY KEY("family_id","feed_id")
);
--> statement-breakpoint
CREATE TABLE "issued_cursors" (
	"family_id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"size" integer NOT NULL,
	CONSTRAINT "issued_cursors_family_id_cursor_pk" PRIMARY KEY("family_id","cursor")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "spaces" (
	"id" text PRIMARY KEY NOT NULL,
	"cursor" bigint DEFAULT 0 NOT NULL,
	"recovery_key_hash" text,
	CONSTRAINT "spaces_recovery_key" UNIQUE("recovery_key_hash")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"family_id" text NOT NULL,
	"member_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "families" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"name" text,
	"unit" text,
	"time_zone" text,
	"created_at" timestamp(3) with time zone,
	"has_recovery_key" boolean,
	CONSTRAINT "families_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"family_id" text NOT NULL,
	"role" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"display_name" text,
	"role" text,
	"device_ids" text[],
	CONSTRAINT "members_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_contacts" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"name" text,
	"email" text,
	"phone" text,
	"email_stopped" boolean,
	"phone_stopped" boolean,
	CONSTRAINT "coach_contacts_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "report_consents" (
	"family_id" text NOT NULL,
	"address_hash" text NOT NULL,
	"token" text NOT NULL,
	"is_stopped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "report_consents_family_id_address_hash_pk" PRIMARY KEY("family_id","address_hash"),
	CONSTRAINT "report_consents_token" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "report_messages" (
	"family_id" text NOT NULL,
	"athlete_id" text NOT NULL,
	"coach_id" text NOT NULL,
	"channel" text NOT NULL,
	"id" text NOT NULL,
	"day" date NOT NULL,
	"previous_at" bigint,
	"due_at" bigint,
	"is_sending" boolean NOT NULL,
	"attempts" integer NOT NULL,
	"error" text,
	CONSTRAINT "report_messages_recipient" PRIMARY KEY("family_id","athlete_id","coach_id","channel"),
	CONSTRAINT "report_messages_id" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "report_schedules" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"enabled" boolean,
	"weekday" integer,
	"hour" integer,
	"recipient_ids" text[],
	"next_send_at" timestamp(3) with time zone,
	"last_sent_at" timestamp(3) with time zone,
	"last_error" text,
	CONSTRAINT "report_schedules_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "event_series" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"type" text,
	"title" text,
	"location" text,
	"notes" text,
	"reminder_minutes" integer,
	"all_day" boolean,
	"opponent" text,
	"home_away" text,
	"series_id" text,
	"weekdays" integer[],
	"start_date" date,
	"end_date" date,
	"start_time" text,
	"end_time" text,
	"is_ending" boolean,
	"notes_seen" text[],
	CONSTRAINT "event_series_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"type" text,
	"title" text,
	"location" text,
	"notes" text,
	"reminder_minutes" integer,
	"all_day" boolean,
	"opponent" text,
	"home_away" text,
	"series_id" text,
	"start" text,
	"end" text,
	CONSTRAINT "events_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "action_steps" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"goal_id" text,
	"text" text,
	"done" boolean,
	"order" integer,
	CONSTRAINT "action_steps_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "athletes" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"name" text,
	"birth_year" integer,
	"position" text,
	"club" text,
	"jersey_number" integer,
	"created_at" timestamp(3) with time zone,
	CONSTRAINT "athletes_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "game_reviews" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"event_id" text,
	"date" date,
	"opponent" text,
	"home_away" text,
	"team_score" integer,
	"opp_score" integer,
	"minutes_played" integer,
	"goals" integer,
	"assists" integer,
	"rating" integer,
	"strengths" text,
	"improve" text,
	"coach_feedback" text,
	"reflection" text,
	CONSTRAINT "game_reviews_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"skill_id" text,
	"title" text,
	"current_level" integer,
	"target_level" integer,
	"start_date" date,
	"target_date" date,
	"status" text,
	CONSTRAINT "goals_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "skill_ratings" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"skill_id" text,
	"stars" integer,
	"notes" text,
	"rated_at" date,
	"author_member_id" text,
	CONSTRAINT "skill_ratings_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "skills" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"category" text,
	"name" text,
	"is_custom" boolean,
	"sort_order" integer,
	CONSTRAINT "skills_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"event_id" text,
	"category" text,
	"title" text,
	"date" date,
	"duration_min" integer,
	"intensity" integer,
	"sets" integer,
	"reps" integer,
	"distance_km" double precision,
	"notes" text,
	CONSTRAINT "workouts_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"kind" text,
	"source" text,
	"url" text,
	"title" text,
	"date" date,
	"tags" text[],
	"notes" text,
	"highlight" boolean,
	"game_id" text,
	"duration_sec" integer,
	"clip_missing" boolean,
	"storage_key" text,
	"upload_state" text GENERATED ALWAYS AS (case when source = 'upload' then case when storage_key is null then 'pending' else 'done' end end) STORED,
	CONSTRAINT "videos_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD CONSTRAINT "feed_event_notes_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_events" ADD CONSTRAINT "feed_events_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_links" ADD CONSTRAINT "feed_links_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issued_cursors" ADD CONSTRAINT "issued_cursors_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_contacts" ADD CONSTRAINT "coach_contacts_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_consents" ADD CONSTRAINT "report_consents_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_messages" ADD CONSTRAINT "report_messages_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD CONSTRAINT "report_schedules_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_series" ADD CONSTRAINT "event_series_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_steps" ADD CONSTRAINT "action_steps_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "athletes" ADD CONSTRAINT "athletes_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD CONSTRAINT "game_reviews_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_ratings" ADD CONSTRAINT "skill_ratings_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skills" ADD CONSTRAINT "skills_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calendar_feeds_changes" ON "calendar_feeds" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "feed_event_notes_changes" ON "feed_event_notes" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "feed_events_changes" ON "feed_events" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "devices_member" ON "devices" USING btree ("family_id","member_id");--> statement-breakpoint
CREATE INDEX "families_changes" ON "families" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "invites_family" ON "invites" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "members_changes" ON "members" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "coach_contacts_changes" ON "coach_contacts" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "report_messages_due" ON "report_messages" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "report_schedules_changes" ON "report_schedules" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "event_series_changes" ON "event_series" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "events_changes" ON "events" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "action_steps_changes" ON "action_steps" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "athletes_changes" ON "athletes" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "game_reviews_changes" ON "game_reviews" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "goals_changes" ON "goals" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "skill_ratings_changes" ON "skill_ratings" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "skills_changes" ON "skills" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "workouts_changes" ON "workouts" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "videos_changes" ON "videos" USING btree ("family_id","cursor");