-- Ties each existing message to its coach's current address, hashed as hashSecret does.
UPDATE "report_messages" SET "address_hash" = translate(
	encode(sha256(convert_to(CASE "channel" WHEN 'email' THEN "email" ELSE "phone" END, 'UTF8')), 'base64'),
	'+/=',
	'-_'
)
FROM "coach_contacts"
WHERE "coach_contacts"."family_id" = "report_messages"."family_id" AND "coach_contacts"."id" = "coach_id";
