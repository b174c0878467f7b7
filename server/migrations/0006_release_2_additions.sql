ALTER TABLE "teams" ADD COLUMN "feed_ids" text[];--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "copy_of_id" text;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "is_separate" boolean;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD COLUMN "applied_answer" text;--> statement-breakpoint
ALTER TABLE "feed_events" ADD COLUMN "superseding_feed_ids" text[];--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "is_unconfirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "has_schedule_title" boolean;--> statement-breakpoint
ALTER TABLE "report_messages" ADD COLUMN "claim" jsonb;--> statement-breakpoint
ALTER TABLE "report_messages" ADD COLUMN "next_day" date;