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

    time_limit_sec       integer NOT NULL DEFAULT 0,
    notice_requested_at  timestamptz,
    part_count           integer,
    recording_expired_at timestamptz,

    -- The state as the user sees it.
    status text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN state IN ('dialing', 'live') THEN 'active'
            WHEN state IN ('ready', 'too_short', 'failed') THEN state
            WHEN answered_at IS NULL THEN 'unanswered'
            WHEN coalesce(notice_requested_at, notice_played_at) IS NULL THEN 'not_recorded'
            WHEN recording_state = 'discarded' THEN 'not_recorded'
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
CREATE INDEX calls_retention_index ON calls (ended_at) WHERE part_count > 0 AND recording_expired_at IS NULL;

-- A lease has no foreign key: the dialog of a deleted call must still be ended
-- when its instance has died.
CREATE TABLE call_leases (
    call_id     uuid PRIMARY KEY,
    owner_id    uuid NOT NULL,
    instance_id uuid NOT NULL,
    renewed_at  timestamptz NOT NULL DEFAULT now(),
    answer_sdp  text,
    dialog      bytea
);

-- Usage is counted apart from the calls, so that deleting a call resets no limit.
CREATE TABLE daily_call_usages (
    owner_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    day          date NOT NULL,
    call_count   integer NOT NULL,
    duration_sec integer NOT NULL,
    PRIMARY KEY (owner_id, day)
);

CREATE TABLE recording_parts (
    call_id        uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    part_index     integer NOT NULL,
    start_ms       integer NOT NULL,
    end_ms         integer NOT NULL,
    is_lost        boolean NOT NULL,
    is_transcribed boolean NOT NULL,
    PRIMARY KEY (call_id, part_index)
);

-- One row for each unfinished background task of a call.
CREATE TABLE call_tasks (
    call_id       uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    type          text NOT NULL,
    part_index    integer NOT NULL,
    owner_id      uuid NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- Set while an attempt runs. Only that attempt may store a result.
    attempt_id    uuid,
    -- When the sweep enqueues the task again.
    due_at        timestamptz NOT NULL,
    PRIMARY KEY (call_id, type, part_index)
);

CREATE INDEX call_tasks_due_index ON call_tasks (due_at);

-- A purge has no foreign key, because it outlives its call and its user.
CREATE TABLE storage_purges (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id   uuid NOT NULL,
    prefix     text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    due_at     timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX storage_purges_due_index ON storage_purges (due_at);

CREATE TABLE transcript_segments (
    id       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    call_id  uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    speaker  text NOT NULL,
    start_ms integer NOT NULL,
    end_ms   integer NOT NULL,
    text     text NOT NULL,

    has_open_question boolean NOT NULL DEFAULT false
);

CREATE INDEX transcript_segments_call_start_index ON transcript_segments (call_id, start_ms);

-- +goose Down
DROP TABLE transcript_segments, storage_purges, call_tasks, recording_parts, daily_call_usages, call_leases, calls;
