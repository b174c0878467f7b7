-- Release 1 stopped one address. This extends each stop to the other address of its contact, and stores it as a record.
WITH "addresses" AS (
	-- Normalized as normalizeMailbox does, and hashed as hashSecret does.
	SELECT "family_id", "id" AS "coach_id", translate(
		encode(sha256(convert_to(regexp_replace(lower("address"), '\+[^@]*@', '@'), 'UTF8')), 'base64'),
		'+/=',
		'-_'
	) AS "address_hash"
	FROM "coach_contacts", unnest(ARRAY["email", "phone"]) AS "address"
	WHERE NOT "deleted" AND "address" IS NOT NULL
), "stopped" AS (
	INSERT INTO "report_consents" ("family_id", "address_hash", "token", "is_stopped", "stopped_by_hash")
	SELECT "family_id", "other"."address_hash", left(md5(gen_random_uuid()::text), 24), true, min("addresses"."address_hash")
	FROM "report_consents"
		JOIN "addresses" USING ("family_id", "address_hash")
		JOIN "addresses" AS "other" USING ("family_id", "coach_id")
	WHERE "is_stopped" AND "stopped_by_hash" IS NULL
	GROUP BY "family_id", "other"."address_hash"
	ON CONFLICT ("family_id", "address_hash") DO UPDATE SET "is_stopped" = true, "stopped_by_hash" = excluded."stopped_by_hash"
	WHERE NOT "report_consents"."is_stopped"
	RETURNING "family_id", "address_hash"
), "stops" AS (
	SELECT "family_id", "address_hash", 250 AS "json_bytes" FROM "stopped"
	WHERE ("family_id", "address_hash") NOT IN (SELECT "family_id", "id" FROM "report_stops")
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
