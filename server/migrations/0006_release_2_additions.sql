ALTER TABLE "devices" ADD COLUMN "is_unconfirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_messages" ADD COLUMN "claim" jsonb;--> statement-breakpoint
ALTER TABLE "report_messages" ADD COLUMN "next_day" date;