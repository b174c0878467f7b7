CREATE TABLE "absences" (
	"family_id" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"athlete_id" text,
	"event_id" text,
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
	"athlete_id" text,
	"name" text,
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
	"athlete_id" text,
	"reason" text,
	"start_date" date,
	"end_date" date,
	"notes" text,
	CONSTRAINT "time_off_entries_family_id_id_pk" PRIMARY KEY("family_id","id")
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
	"athlete_id" text,
	"email" text,
	"phone" text,
	"parent_name" text,
	"parent_email" text,
	"parent_phone" text,
	"graduation_year" integer,
	"school" text,
	"gpa" double precision,
	"height_cm" double precision,
	"foot" text,
	"positions" text,
	"statement" text,
	"reference_name" text,
	"reference_email" text,
	"reference_phone" text,
	"reel_video_id" text,
	"video_ids" text[],
	"test_ids" text[],
	"event_ids" text[],
	CONSTRAINT "player_profiles_family_id_id_pk" PRIMARY KEY("family_id","id")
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
	"athlete_id" text,
	"game_id" text,
	"date" date,
	"opponent" text,
	"team_id" text,
	"period_count" integer,
	"scorer_id" text,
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
	"athlete_id" text,
	"sessions_per_week" integer,
	"duration_min" integer,
	"available" text[],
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
	"video_id" text,
	"offset_sec" integer,
	"text" text,
	CONSTRAINT "video_moments_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "athlete_id" text;--> statement-breakpoint
ALTER TABLE "coach_contacts" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "event_series" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "action_steps" ADD COLUMN "done_on" date;--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "birth_month" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "saves" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "goals_conceded" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "team_shootout_score" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "opp_shootout_score" integer;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "feeling" text;--> statement-breakpoint
ALTER TABLE "game_reviews" ADD COLUMN "skill_ids" text[];--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "test_id" text;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "baseline_value" double precision;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "target_value" double precision;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "target_set_on" date;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "achieved_on" date;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "is_title_shared" boolean;--> statement-breakpoint
ALTER TABLE "skill_ratings" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "team_id" text;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "drill_ids" text[];--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "skill_ids" text[];--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_entries" ADD CONSTRAINT "time_off_entries_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fitness_tests" ADD CONSTRAINT "fitness_tests_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_marks" ADD CONSTRAINT "evaluation_marks_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_profiles" ADD CONSTRAINT "player_profiles_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_log_entries" ADD CONSTRAINT "game_log_entries_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_logs" ADD CONSTRAINT "game_logs_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_settings" ADD CONSTRAINT "skill_settings_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_settings" ADD CONSTRAINT "drill_settings_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drills" ADD CONSTRAINT "drills_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_plans" ADD CONSTRAINT "home_plans_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_moments" ADD CONSTRAINT "video_moments_family_id_spaces_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "absences_changes" ON "absences" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "seasons_changes" ON "seasons" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "teams_changes" ON "teams" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "time_off_entries_changes" ON "time_off_entries" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "fitness_tests_changes" ON "fitness_tests" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "test_results_changes" ON "test_results" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "evaluation_marks_changes" ON "evaluation_marks" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "evaluations_changes" ON "evaluations" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "notes_changes" ON "notes" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "player_profiles_changes" ON "player_profiles" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "game_log_entries_changes" ON "game_log_entries" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "game_logs_changes" ON "game_logs" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "skill_settings_changes" ON "skill_settings" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "drill_settings_changes" ON "drill_settings" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "drills_changes" ON "drills" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "home_plans_changes" ON "home_plans" USING btree ("family_id","cursor");--> statement-breakpoint
CREATE INDEX "video_moments_changes" ON "video_moments" USING btree ("family_id","cursor");