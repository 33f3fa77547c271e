-- +goose Up
CREATE TABLE calls (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_id       uuid REFERENCES contacts ON DELETE SET NULL,
    phone_e164       text NOT NULL,
    extension        text,
    direction        text NOT NULL DEFAULT 'outbound',
    methodology      text NOT NULL,
    state            text NOT NULL,
    recording_state  text NOT NULL DEFAULT 'off',
    started_at       timestamptz NOT NULL,
    ringing_at       timestamptz,
    answered_at      timestamptz,
    notice_played_at timestamptz,
    ended_at         timestamptz,
    duration_sec     integer NOT NULL DEFAULT 0,
    end_reason       text,
    failure_reason   text,
    outcome          text,
    audio_path       text,
    provider_call_id text NOT NULL DEFAULT '',

    -- The state as the user sees it.
    status text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN state IN ('dialing', 'live') THEN 'active'
            WHEN state IN ('ready', 'too_short', 'failed') THEN state
            WHEN answered_at IS NULL THEN 'unanswered'
            WHEN notice_played_at IS NULL OR recording_state = 'discarded' THEN 'not_recorded'
            ELSE 'processing'
        END
    ) STORED,

    -- Whether the call counts in averages, benchmarks and DISC profiles.
    is_counted boolean NOT NULL GENERATED ALWAYS AS (
        state = 'ready' AND coalesce(outcome, '') NOT IN ('voicemail', 'wrong_number')
    ) STORED
);

CREATE INDEX calls_owner_started_index ON calls (owner_id, started_at DESC, id DESC);
CREATE INDEX calls_contact_started_index ON calls (contact_id, started_at DESC);
CREATE UNIQUE INDEX calls_one_active_key ON calls (owner_id) WHERE state IN ('dialing', 'live');

CREATE TABLE transcript_segments (
    id       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    call_id  uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    speaker  text NOT NULL,
    start_ms integer NOT NULL,
    end_ms   integer NOT NULL,
    text     text NOT NULL
);

CREATE INDEX transcript_segments_call_start_index ON transcript_segments (call_id, start_ms);

-- +goose Down
DROP TABLE transcript_segments, calls;
