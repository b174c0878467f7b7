-- One family, as release 1.0.1 stored it: pg_dump --data-only --column-inserts.
INSERT INTO public.spaces (id, cursor, recovery_key_hash) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200015, '5o6I3OrkELYR4cWxZ16K4AZDl0bOEHzuXgZkLgWlYk4');
INSERT INTO public.action_steps (family_id, id, cursor, updated_at, updated_by, deleted, stamps, goal_id, text, done, "order") VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'step', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'goal', '20 shots after practice', false, 0);
INSERT INTO public.athletes (family_id, id, cursor, updated_at, updated_by, deleted, stamps, name, birth_year, "position", club, jersey_number, created_at) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'sam', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'Sam', 2013, NULL, NULL, NULL, NULL);
INSERT INTO public.calendar_feeds (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, name, reminder_minutes, refreshed_at, last_error, has_link) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '1799161200013-cc01bdb2-5026-4229-8031-28d2eeb4add5', 1799161200015, '2027-01-05 15:00:00.014+00', 'server', false, NULL, 'sam', 'Comets', NULL, '2027-01-05 15:00:00.014+00', NULL, false);
INSERT INTO public.coach_contacts (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, name, email, phone, email_stopped, phone_stopped) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'coach', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', 'Coach Rivera', 'rivera@club.example', NULL, NULL, NULL);
INSERT INTO public.devices (token_hash, id, family_id, member_id) VALUES
	('_L_5zkrQRE0WSn7Cv0cUuvMCsH8iK5dy3Zo54hWGRHA', '45c885b9-0627-4099-bb0d-9d776f68bc11', '37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '49957873-401e-4ef9-8c4b-5cf1086a8514'),
	('e-OshiXUNBkAafDUT8xsa_oSCWpqR_B2gGPkykuDxSs', 'b2e1db1d-7665-4133-b21f-8f239bfede20', '37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '820abe3c-68d2-42b6-8dd6-3a604f29523d');
INSERT INTO public.event_series (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, type, title, location, notes, reminder_minutes, all_day, opponent, home_away, series_id, weekdays, start_date, end_date, start_time, end_time, is_ending, notes_seen) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'series', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', 'practice', 'Practice', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{2,4}', '2027-03-10', NULL, '17:00', '18:30', NULL, NULL);
INSERT INTO public.events (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, type, title, location, notes, reminder_minutes, all_day, opponent, home_away, series_id, start, "end") VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'practice', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', 'game', 'Game', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-10T10:00', '2027-03-10T11:30'),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'long-fraction', 1799161200013, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', 'game', 'Game', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-16T17:00:00Z', '2027-03-16T18:59:59.999999999999999Z');
INSERT INTO public.families (family_id, id, cursor, updated_at, updated_by, deleted, stamps, name, unit, time_zone, created_at, has_recovery_key) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Okafor', 'km', 'America/New_York', '2027-01-05 15:00:00+00', true);
INSERT INTO public.feed_event_notes (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, type, notes, reminder_minutes, hidden) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'note', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', NULL, NULL, NULL, false);
INSERT INTO public.feed_events (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, feed_id, source_key, type, title, start, "end", all_day, cancelled, location, opponent, home_away) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'club-glJOndjfhqqVtM8U', 1799161200015, '2027-01-05 15:00:00.015+00', 'server', false, NULL, 'sam', '1799161200013-cc01bdb2-5026-4229-8031-28d2eeb4add5', 'a4ayc_80_OGda4BO.0', 'game', 'Comets vs Falcons', '2027-03-20T10:00', '2027-03-20T10:00', false, false, NULL, 'Falcons', 'home'),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'club-achEDc-UUENt6R0i', 1799161200015, '2027-01-05 15:00:00.015+00', 'server', false, NULL, 'sam', '1799161200013-cc01bdb2-5026-4229-8031-28d2eeb4add5', '1HNeOiZeFu7gP1lx.0', 'training', 'Open training', '2027-03-21T10:00:00.000Z', '9999-12-31T23:59:59.000Z', false, false, NULL, NULL, NULL);
INSERT INTO public.game_reviews (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, event_id, date, opponent, home_away, team_score, opp_score, minutes_played, goals, assists, rating, strengths, improve, coach_feedback, reflection) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'game', 1799161200008, '2027-01-04 12:05:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, '{"prose": {"reflection": {"at": "2027-01-04T12:05:00.000Z", "others": [{"at": "2027-01-04T12:00:00.000Z", "text": "I kept going ⚽"}]}}, "fields": "2027-01-04T12:00:00.000Z"}', 'sam', NULL, '2027-03-10', 'Northside', 'home', 2, 1, 60, 1, 0, 7, NULL, NULL, NULL, 'Tired at the end');
INSERT INTO public.goals (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, skill_id, title, current_level, target_level, start_date, target_date, status) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'goal', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', NULL, 'Finish with my left', 2, 4, '2027-03-10', '2027-06-01', 'active');
INSERT INTO public.invites (code_hash, family_id, role, expires_at) VALUES
	('iXUlndu--8kiKuGntIEgrk_M7F39aEQlpn3iP5SrwgQ', '37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'athlete', '2027-01-05 16:00:00+00');
INSERT INTO public.issued_cursors (family_id, cursor, size) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200001, 50),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200005, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200006, 12),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200008, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200009, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200011, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200013, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 1799161200015, 4);
INSERT INTO public.members (family_id, id, cursor, updated_at, updated_by, deleted, stamps, display_name, role, device_ids) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '49957873-401e-4ef9-8c4b-5cf1086a8514', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Alex', 'parent', '{45c885b9-0627-4099-bb0d-9d776f68bc11}'),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '820abe3c-68d2-42b6-8dd6-3a604f29523d', 1799161200005, '2027-01-05 15:00:00.005+00', 'server', false, NULL, 'Sam', 'athlete', '{b2e1db1d-7665-4133-b21f-8f239bfede20}');
INSERT INTO public.report_schedules (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, enabled, weekday, hour, recipient_ids, next_send_at, last_sent_at, last_error) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'sam', 1799161200011, '2027-01-05 15:00:00.01+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', true, 0, 18, '{coach}', '2027-01-10 23:00:00+00', NULL, NULL);
INSERT INTO public.skill_ratings (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, skill_id, stars, notes, rated_at, author_member_id) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'rating', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', 'close-control', 3, NULL, '2027-03-10', NULL);
INSERT INTO public.skills (family_id, id, cursor, updated_at, updated_by, deleted, stamps, category, name, is_custom, sort_order) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'first-touch', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Ball Control', 'First Touch', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'receiving-on-the-turn', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Ball Control', 'Receiving on the Turn', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'aerial-control', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Ball Control', 'Aerial Control', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'shielding', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Ball Control', 'Shielding', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'juggling', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Ball Control', 'Juggling', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'ball-mastery', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Ball Control', 'Ball Mastery', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'short-passing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Passing', 'Short Passing', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'long-passing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Passing', 'Long Passing', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'one-touch-passing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Passing', 'One-Touch Passing', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'through-balls', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Passing', 'Through Balls', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'crossing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Passing', 'Crossing', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'weak-foot-passing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Passing', 'Weak Foot Passing', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'finishing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Shooting', 'Finishing', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'shot-power', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Shooting', 'Shot Power', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'first-time-shots', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Shooting', 'First-Time Shots', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'volleys', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Shooting', 'Volleys', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'set-pieces', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Shooting', 'Set Pieces', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'weak-foot-finishing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Shooting', 'Weak Foot Finishing', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'close-control', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Dribbling', 'Close Control', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'change-of-direction', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Dribbling', 'Change of Direction', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '1v1-moves', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Dribbling', '1v1 Moves', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'speed-dribbling', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Dribbling', 'Speed Dribbling', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'turns', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Dribbling', 'Turns', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'weak-foot-dribbling', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Dribbling', 'Weak Foot Dribbling', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', '1v1-defending', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Defending', '1v1 Defending', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'tackling', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Defending', 'Tackling', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'marking', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Defending', 'Marking', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'intercepting', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Defending', 'Intercepting', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'pressing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Defending', 'Pressing', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'recovery-runs', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Defending', 'Recovery Runs', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'heading-technique', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Heading', 'Heading Technique', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'judging-flight', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Heading', 'Judging the Flight', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'jump-timing', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Heading', 'Jump Timing', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'defensive-headers', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Heading', 'Defensive Headers', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'attacking-headers', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Heading', 'Attacking Headers', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'safe-challenges', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Heading', 'Safe Aerial Challenges', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'acceleration', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Fitness', 'Acceleration', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'sprint-speed', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Fitness', 'Sprint Speed', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'stamina', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Fitness', 'Stamina', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'agility', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Fitness', 'Agility', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'balance', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Fitness', 'Balance', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'strength', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Fitness', 'Strength', false, 5),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'communication', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Teamwork', 'Communication', false, 0),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'scanning', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Teamwork', 'Scanning', false, 1),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'decision-making', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Teamwork', 'Decision-Making', false, 2),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'off-the-ball', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Teamwork', 'Moving Off the Ball', false, 3),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'coachability', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Teamwork', 'Coachability', false, 4),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'sportsmanship', 1799161200001, '2027-01-05 15:00:00.001+00', 'server', false, NULL, 'Teamwork', 'Sportsmanship', false, 5);
INSERT INTO public.videos (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, kind, source, url, title, date, tags, notes, highlight, game_id, duration_sec, clip_missing, storage_key) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'link', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', 'game', 'link', 'https://video.example/watch', 'Free kick', '2027-03-10', '{}', NULL, false, NULL, NULL, NULL, NULL);
INSERT INTO public.workouts (family_id, id, cursor, updated_at, updated_by, deleted, stamps, athlete_id, event_id, category, title, date, duration_min, intensity, sets, reps, distance_km, notes) VALUES
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'run', 1799161200006, '2027-01-04 12:00:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', NULL, 'cardio', 'Easy Run', '2027-03-10', 30, 5, NULL, NULL, 2.5, NULL),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'deleted', 1799161200009, '2027-01-04 12:09:00+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', true, NULL, 'sam', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('37ec6846-c76f-4122-8f18-30f1f0cc5e8b', 'far-future', 1799161200013, '8999-12-31 23:59:59.999+00', '49957873-401e-4ef9-8c4b-5cf1086a8514', false, NULL, 'sam', NULL, 'cardio', 'Easy Run', '2027-03-10', 30, 5, NULL, NULL, NULL, NULL);
