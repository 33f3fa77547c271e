-- +goose Up
CREATE TABLE analyses (
    call_id          uuid PRIMARY KEY REFERENCES calls ON DELETE CASCADE,
    focus            text NOT NULL,
    landed           jsonb NOT NULL,
    refine           jsonb NOT NULL,
    next_steps       jsonb NOT NULL,
    summary_bullets  jsonb NOT NULL,
    follow_up_draft  text NOT NULL,
    follow_up_edited text,
    model_version    text NOT NULL,
    created_at       timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE scorecards (
    call_id               uuid PRIMARY KEY REFERENCES calls ON DELETE CASCADE,
    talk_ratio            double precision NOT NULL,
    question_count        integer NOT NULL,
    open_question_ratio   double precision,
    question_quality      integer NOT NULL,
    commitment_language   integer NOT NULL,
    longest_monologue_sec integer NOT NULL,
    rep_words_per_minute  integer NOT NULL,
    interruption_count    integer NOT NULL,
    response_latency_ms   integer,
    overall               integer NOT NULL
);

CREATE TABLE objections (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    call_id            uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    type               text NOT NULL,
    quote              text NOT NULL,
    suggested_response text NOT NULL,
    start_ms           integer NOT NULL
);

CREATE INDEX objections_call_index ON objections (call_id, type);

CREATE TABLE deal_facts (
    id       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    call_id  uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    kind     text NOT NULL,
    text     text NOT NULL,
    start_ms integer NOT NULL
);

CREATE INDEX deal_facts_call_index ON deal_facts (call_id);

CREATE TABLE methodology_coverages (
    call_id  uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    element  text NOT NULL,
    start_ms integer NOT NULL,
    PRIMARY KEY (call_id, element)
);

-- The Analyst's findings on the start of a call, kept until the call is analysed.
CREATE TABLE analysis_windows (
    call_id  uuid PRIMARY KEY REFERENCES calls ON DELETE CASCADE,
    end_ms   integer NOT NULL,
    -- JSON as text, because jsonb refuses the NUL that a model may produce.
    findings text NOT NULL
);

-- +goose Down
DROP TABLE analysis_windows, methodology_coverages, deal_facts, objections, scorecards, analyses;
