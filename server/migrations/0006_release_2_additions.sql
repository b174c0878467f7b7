ALTER TABLE "report_messages" ADD COLUMN "claim" jsonb;--> statement-breakpoint
ALTER TABLE "report_messages" ADD COLUMN "next_day" date;