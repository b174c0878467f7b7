-- Stores each existing stop as a record, with a new cursor, so that the family's phones pull it.
WITH "stops" AS (
	SELECT "family_id", "address_hash", 250 AS "json_bytes" FROM "report_consents" WHERE "is_stopped"
), "totals" AS (
	SELECT "family_id", count(*) AS "record_count", sum("json_bytes") AS "record_bytes" FROM "stops" GROUP BY "family_id"
), "advanced" AS (
	UPDATE "spaces" SET
		"cursor" = greatest((extract(epoch FROM now()) * 1000)::bigint, "cursor" + 1),
		"record_count" = "spaces"."record_count" + "totals"."record_count",
		"record_bytes" = "spaces"."record_bytes" + "totals"."record_bytes"
	FROM "totals" WHERE "spaces"."id" = "totals"."family_id"
	RETURNING "id", "cursor"
), "issued" AS (
	INSERT INTO "issued_cursors" ("family_id", "cursor")
	SELECT "id", "cursor" FROM "advanced"
)
INSERT INTO "report_stops" ("family_id", "id", "cursor", "updated_at", "updated_by", "deleted", "json_bytes", "stopped_at")
SELECT "family_id", "address_hash", "cursor", now(), 'server', false, "json_bytes", now()
FROM "stops" JOIN "advanced" ON "advanced"."id" = "family_id";
--> statement-breakpoint
-- The server replaces an abbreviated time zone with the zone that it was read as.
UPDATE "spaces" SET "needs_repair" = true WHERE "id" IN (SELECT "family_id" FROM "families" WHERE length("time_zone") = 3);
