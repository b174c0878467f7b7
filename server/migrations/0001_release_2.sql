CREATE TABLE "absences" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"event_id" text,
	"date" date,
	CONSTRAINT "absences_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"team_id" text,
	"start_date" date,
	"end_date" date,
	CONSTRAINT "seasons_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"name" text,
	"club_since" date,
	CONSTRAINT "teams_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_off_entries" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"reason" text,
	"start_date" date,
	"end_date" date,
	"notes" text,
	CONSTRAINT "time_off_entries_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"display_name" text,
	CONSTRAINT "former_members_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "idempotent_replies" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"family_id" text NOT NULL,
	"encrypted_reply" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_recovery_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"family_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_stops" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"stopped_at" timestamp(3) with time zone,
	CONSTRAINT "report_stops_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "fitness_tests" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"name" text,
	"measure" text,
	"better" text,
	"countdown_sec" integer,
	CONSTRAINT "fitness_tests_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "test_results" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"test_id" text,
	"date" date,
	"value" double precision,
	"created_at" timestamp(3) with time zone,
	CONSTRAINT "test_results_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "evaluation_marks" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"evaluation_id" text,
	"skill_id" text,
	"stars" integer,
	"notes" text,
	CONSTRAINT "evaluation_marks_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "evaluations" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"coach_name" text,
	"date" date,
	"notes" text,
	CONSTRAINT "evaluations_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"date" date,
	"text" text,
	"said_by" text,
	"skill_ids" text[],
	"author_member_id" text,
	CONSTRAINT "notes_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "player_profiles" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"email" text,
	"phone" text,
	"parent_name" text,
	"parent_email" text,
	"parent_phone" text,
	"graduation_year" integer,
	"school" text,
	"gpa" double precision,
	"height_m" double precision,
	"foot" text,
	"positions" text,
	"statement" text,
	"is_season_hidden" boolean,
	"reference_name" text,
	"reference_email" text,
	"reference_phone" text,
	"reel_video_id" text,
	"video_ids" text[],
	"test_ids" text[],
	"event_ids" text[],
	"event_name" text,
	CONSTRAINT "player_profiles_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "reply_addresses" (
	"family_id" text NOT NULL,
	"address_hash" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"is_confirmed" boolean NOT NULL,
	CONSTRAINT "reply_addresses_family_id_address_hash_pk" PRIMARY KEY("family_id","address_hash"),
	CONSTRAINT "reply_addresses_token" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "game_log_entries" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"log_id" text,
	"kind" text,
	"occurred_at" timestamp(3) with time zone,
	CONSTRAINT "game_log_entries_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "game_logs" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"game_id" text,
	"date" date,
	"opponent" text,
	"team_id" text,
	"period_count" integer,
	"is_starter" boolean,
	"scorer_id" text,
	"scorer_member_id" text,
	"clock_offset_sec" integer,
	"created_at" timestamp(3) with time zone,
	"replaced_hashes" text[],
	CONSTRAINT "game_logs_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "skill_settings" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"skill_id" text,
	"hidden" boolean,
	CONSTRAINT "skill_settings_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "drill_settings" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"drill_id" text,
	"level" integer,
	"video_id" text,
	CONSTRAINT "drill_settings_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "drills" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"name" text,
	"cue" text,
	"skill_ids" text[],
	"needs" text[],
	CONSTRAINT "drills_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "home_plans" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"athlete_id" text,
	"sessions_per_week" integer,
	"duration_min" integer,
	"available" text[],
	"swap_date" date,
	"swap_step_ids" text[],
	"swap_drill_ids" text[],
	CONSTRAINT "home_plans_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "video_moments" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"video_id" text,
	"offset_sec" integer,
	"text" text,
	CONSTRAINT "video_moments_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
DROP INDEX "calendar_feeds_changes";--> statement-breakpoint
DROP INDEX "feed_event_notes_changes";--> statement-breakpoint
DROP INDEX "feed_events_changes";--> statement-breakpoint
DROP INDEX "families_changes";--> statement-breakpoint
DROP INDEX "members_changes";--> statement-breakpoint
DROP INDEX "coach_contacts_changes";--> statement-breakpoint
DROP INDEX "report_schedules_changes";--> statement-breakpoint
DROP INDEX "event_series_changes";--> statement-breakpoint
DROP INDEX "events_changes";--> statement-breakpoint
DROP INDEX "action_steps_changes";--> statement-breakpoint
DROP INDEX "athletes_changes";--> statement-breakpoint
DROP INDEX "game_reviews_changes";--> statement-breakpoint
DROP INDEX "goals_changes";--> statement-breakpoint
DROP INDEX "skill_ratings_changes";--> statement-breakpoint
DROP INDEX "skills_changes";--> statement-breakpoint
DROP INDEX "workouts_changes";--> statement-breakpoint
DROP INDEX "videos_changes";--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "team_name" text;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "applied_team_name" text;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "unreadable_count" integer;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "opponent" text;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "home_away" text;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "cancelled" boolean;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "cancellation_key" text;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "event_title" text;--> statement-breakpoint
ALTER TABLE "feed_event_notes" ADD COLUMN "event_date" date;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "occurrence_id" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "revised_at" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "is_removed" boolean;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "is_restored" boolean;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "arrival_minutes" integer;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "venue_start" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "venue_zone" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "changed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "previous_start" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "previous_location" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "was_cancelled" boolean;--> statement-breakpoint
ALTER TABLE "spaces" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "spaces" ADD COLUMN "record_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "spaces" ADD COLUMN "needs_repair" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "last_synced_at" bigint;--> statement-breakpoint
ALTER TABLE "families" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "families" ADD COLUMN "recovery_key_changed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "id" text DEFAULT gen_random_uuid()::text NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "athlete_id" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "role_changed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "revoked_device_ids" text[];--> statement-breakpoint
ALTER TABLE "coach_contacts" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_contacts" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "coach_contacts" ADD COLUMN "is_unticked" boolean;--> statement-breakpoint
ALTER TABLE "coach_contacts" ADD COLUMN "coverage" jsonb;--> statement-breakpoint
ALTER TABLE "report_consents" ADD COLUMN "stopped_by_hash" text;--> statement-breakpoint
ALTER TABLE "report_messages" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "signature" text;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "reply_to" text;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "question" text;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "shares_time_off" boolean;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "shares_other_teams" boolean;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "shared_goal_titles" text[];--> statement-breakpoint
ALTER TABLE "report_schedules" ADD COLUMN "confirmed_reply_to" text;--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "overrides" text[];--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "first_dates" text[];--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "stop_dates" text[];--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "included_dates" text[];--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "excluded_dates" text[];--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "anchor_date" date;--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "replaced_overrides" text[];--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "day_shift" integer;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "follows_series" boolean;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "own_date" date;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "own_start_time" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "own_end_time" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "own_all_day" boolean;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "deleter_id" text;--> statement-breakpoint
ALTER TABLE "action_steps" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "action_steps" ADD COLUMN "done_on" date;--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "birth_month" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "former_id" text;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "is_unscheduled" boolean;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "saves" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "goals_conceded" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "team_shootout_score" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "opp_shootout_score" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "feeling" text;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "skill_ids" text[];--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "test_id" text;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "baseline_value" double precision;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "target_value" double precision;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "target_set_on" date;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "achieved_on" date;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "is_title_withheld" boolean;--> statement-breakpoint
ALTER TABLE "skill_ratings" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "skill_ratings" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "skills" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "former_id" text;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "is_unscheduled" boolean;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "drill_ids" text[];--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "skill_ids" text[];--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "is_single_drill" boolean;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "upload_id" text;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "clip_duration_sec" integer;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_entries" ADD CONSTRAINT "time_off_entries_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotent_replies" ADD CONSTRAINT "idempotent_replies_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_recovery_keys" ADD CONSTRAINT "pending_recovery_keys_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_stops" ADD CONSTRAINT "report_stops_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fitness_tests" ADD CONSTRAINT "fitness_tests_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_marks" ADD CONSTRAINT "evaluation_marks_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_profiles" ADD CONSTRAINT "player_profiles_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_addresses" ADD CONSTRAINT "reply_addresses_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_log_entries" ADD CONSTRAINT "game_log_entries_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_logs" ADD CONSTRAINT "game_logs_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_settings" ADD CONSTRAINT "skill_settings_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_settings" ADD CONSTRAINT "drill_settings_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drills" ADD CONSTRAINT "drills_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_plans" ADD CONSTRAINT "home_plans_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_moments" ADD CONSTRAINT "video_moments_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "absences_changes" ON "absences" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "absences_restorable" ON "absences" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "seasons_changes" ON "seasons" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "seasons_restorable" ON "seasons" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "teams_changes" ON "teams" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "teams_restorable" ON "teams" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "time_off_entries_changes" ON "time_off_entries" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "time_off_entries_restorable" ON "time_off_entries" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "former_members_changes" ON "former_members" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "former_members_restorable" ON "former_members" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "idempotent_replies_family" ON "idempotent_replies" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "pending_recovery_keys_family" ON "pending_recovery_keys" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "report_stops_changes" ON "report_stops" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "report_stops_restorable" ON "report_stops" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "fitness_tests_changes" ON "fitness_tests" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "fitness_tests_restorable" ON "fitness_tests" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "test_results_changes" ON "test_results" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "test_results_restorable" ON "test_results" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "evaluation_marks_changes" ON "evaluation_marks" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "evaluation_marks_restorable" ON "evaluation_marks" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "evaluations_changes" ON "evaluations" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "evaluations_restorable" ON "evaluations" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "notes_changes" ON "notes" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "notes_restorable" ON "notes" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "player_profiles_changes" ON "player_profiles" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "player_profiles_restorable" ON "player_profiles" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "game_log_entries_changes" ON "game_log_entries" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "game_log_entries_restorable" ON "game_log_entries" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "game_logs_changes" ON "game_logs" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "game_logs_restorable" ON "game_logs" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "skill_settings_changes" ON "skill_settings" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "skill_settings_restorable" ON "skill_settings" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "drill_settings_changes" ON "drill_settings" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "drill_settings_restorable" ON "drill_settings" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "drills_changes" ON "drills" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "drills_restorable" ON "drills" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "home_plans_changes" ON "home_plans" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "home_plans_restorable" ON "home_plans" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "video_moments_changes" ON "video_moments" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "video_moments_restorable" ON "video_moments" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "calendar_feeds_restorable" ON "calendar_feeds" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "feed_event_notes_restorable" ON "feed_event_notes" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "feed_events_restorable" ON "feed_events" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "families_restorable" ON "families" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "members_restorable" ON "members" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "coach_contacts_restorable" ON "coach_contacts" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "report_schedules_restorable" ON "report_schedules" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "event_series_restorable" ON "event_series" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "events_restorable" ON "events" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "action_steps_restorable" ON "action_steps" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "athletes_restorable" ON "athletes" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "game_reviews_restorable" ON "game_reviews" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "goals_restorable" ON "goals" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "skill_ratings_restorable" ON "skill_ratings" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "skills_restorable" ON "skills" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "workouts_restorable" ON "workouts" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "videos_restorable" ON "videos" USING btree ((stamps -> 'deletion' ->> 'at')) WHERE deleted and stamps ->> 'fields' is not null;--> statement-breakpoint
CREATE INDEX "calendar_feeds_changes" ON "calendar_feeds" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "feed_event_notes_changes" ON "feed_event_notes" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "feed_events_changes" ON "feed_events" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "families_changes" ON "families" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "members_changes" ON "members" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "coach_contacts_changes" ON "coach_contacts" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "report_schedules_changes" ON "report_schedules" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "event_series_changes" ON "event_series" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "events_changes" ON "events" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "action_steps_changes" ON "action_steps" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "athletes_changes" ON "athletes" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "game_reviews_changes" ON "game_reviews" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "goals_changes" ON "goals" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "skill_ratings_changes" ON "skill_ratings" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "skills_changes" ON "skills" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "workouts_changes" ON "workouts" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
CREATE INDEX "videos_changes" ON "videos" USING btree ("family_id","cursor","id") WHERE cursor > 0;--> statement-breakpoint
ALTER TABLE "issued_cursors" DROP COLUMN "size";