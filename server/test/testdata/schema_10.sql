-- One rep with three scored calls, one of them a voicemail, as schema version 10 stores them.
-- The password is "stored by release".
INSERT INTO users (id, auth_subject, email, password_hash)
VALUES ('00000000-0000-4000-8000-000000000001', 'rep', 'released@example.com',
    '$2a$04$SXajI6cqNWITjl6Q7m91Re5f2aTNcxT12EQA/iDJrZ7UwPj9qwrYG');

INSERT INTO calls (id, owner_id, phone_e164, methodology, state, started_at, answered_at, duration_sec, outcome)
SELECT gen_random_uuid(), users.id, '+14155550132', 'general', 'ready', started_at, started_at, 600, outcome
FROM users, (VALUES
    (timestamptz '2026-03-05 15:00Z', NULL), ('2026-03-06 15:00Z', NULL), ('2026-03-07 15:00Z', 'voicemail')
) AS planned (started_at, outcome);

INSERT INTO scorecards (call_id, talk_ratio, question_count, question_quality, commitment_language,
    longest_monologue_sec, rep_words_per_minute, interruption_count, overall)
SELECT id, 0.45, 10, 80, 80, 40, 150, 0, 10 * extract(day FROM started_at AT TIME ZONE 'UTC') FROM calls;

INSERT INTO objections (call_id, type, quote, suggested_response, start_ms)
SELECT id, 'price', 'That is too expensive.', 'Compared with what?', 0 FROM calls;
