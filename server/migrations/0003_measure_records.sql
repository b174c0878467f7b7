-- Stores each record's size and each family's usage, and flags the families whose records the server must repair.
DO $$
DECLARE
  record_table text;
BEGIN
  FOREACH record_table IN ARRAY ARRAY[
    'families', 'members', 'athletes', 'skills', 'skill_ratings', 'event_series', 'events', 'calendar_feeds',
    'feed_events', 'feed_event_notes', 'workouts', 'goals', 'action_steps', 'game_reviews', 'videos', 'coach_contacts',
    'report_schedules'
  ] LOOP
    EXECUTE format(
      'WITH measured AS (
         UPDATE %I AS stored SET json_bytes = octet_length(json_strip_nulls(to_json(stored))::text)
         RETURNING family_id, deleted, updated_at, json_bytes
       ), totals AS (
         SELECT family_id, count(*) FILTER (WHERE NOT deleted) AS record_count, sum(json_bytes) AS record_bytes,
           max(updated_at) > now() + interval ''50 years'' AS needs_repair
         FROM measured GROUP BY family_id
       )
       UPDATE spaces SET
         record_count = spaces.record_count + totals.record_count,
         record_bytes = spaces.record_bytes + totals.record_bytes,
         needs_repair = spaces.needs_repair OR totals.needs_repair
       FROM totals WHERE spaces.id = totals.family_id',
      record_table);
  END LOOP;
END $$;
--> statement-breakpoint
UPDATE spaces SET needs_repair = true WHERE id IN (
  SELECT family_id
  FROM (SELECT family_id, start, "end" FROM events UNION ALL SELECT family_id, start, "end" FROM feed_events) AS event,
    unnest(ARRAY[start, "end"]) AS event_time
  WHERE event_time !~ '^(199|2[01]\d)\d-' OR event_time ~ '\.\d{10}'
);
--> statement-breakpoint
UPDATE spaces SET needs_repair = true WHERE id IN (
  SELECT family_id FROM workouts WHERE event_id = workouts.id AND category = 'cardio' AND intensity = 5
);
