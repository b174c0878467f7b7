-- Adds the keeper skills to every existing family as one write, with a new cursor, so that its phones pull them.
-- The names are in title case, like the other skills that these families were seeded with.
WITH "keeper_skills" ("id", "category", "name", "sort_order") AS (
	VALUES
		('keeper-handling', 'Ball Control', 'Handling', 6),
		('keeper-throwing', 'Passing', 'Throwing and Rolling', 6),
		('keeper-kicking', 'Passing', 'Goal Kicks', 7),
		('keeper-shot-stopping', 'Defending', 'Shot Stopping', 6),
		('keeper-diving', 'Defending', 'Diving', 7),
		('keeper-positioning', 'Defending', 'Angles', 8),
		('keeper-1v1', 'Defending', '1v1 Saves', 9),
		('keeper-high-balls', 'Defending', 'High Balls', 10),
		('keeper-footwork', 'Fitness', 'Keeper Footwork', 6),
		('keeper-organizing', 'Teamwork', 'Organizing the Defense', 6)
), "advanced" AS (
	UPDATE "spaces"
	SET "cursor" = greatest((extract(epoch FROM now()) * 1000)::bigint, "cursor" + 1)
	RETURNING "id", "cursor"
), "issued" AS (
	INSERT INTO "issued_cursors" ("family_id", "cursor")
	SELECT "id", "cursor" FROM "advanced"
)
INSERT INTO "skills" ("family_id", "id", "cursor", "updated_at", "updated_by", "deleted", "category", "name", "is_custom", "sort_order")
SELECT "advanced"."id", "keeper_skills"."id", "advanced"."cursor", now(), 'server', false, "category", "name", false, "sort_order"
FROM "advanced" CROSS JOIN "keeper_skills"
ON CONFLICT DO NOTHING;
