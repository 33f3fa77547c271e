-- +goose Up
-- A scorecard repeats what averages need of its call, so that an average reads
-- one range of one index and joins nothing. Only the triggers below write these
-- columns.
ALTER TABLE scorecards
    ADD owner_id        uuid,
    ADD started_at      timestamptz,
    ADD duration_sec    integer,
    ADD is_counted      boolean,
    ADD objection_types text[] COLLATE "C",
    -- Counts per 10 minutes, so that calls of any length compare.
    ADD question_rate     double precision GENERATED ALWAYS AS (question_count * 600::float8 / nullif(duration_sec, 0)) STORED,
    ADD interruption_rate double precision GENERATED ALWAYS AS (interruption_count * 600::float8 / nullif(duration_sec, 0)) STORED;

-- The lock makes a concurrent change of the call wait until the scorecard is visible.
-- +goose StatementBegin
CREATE FUNCTION copy_call_to_scorecard() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT owner_id, started_at, duration_sec, is_counted, ARRAY(SELECT DISTINCT type FROM objections WHERE call_id = calls.id)
    INTO NEW.owner_id, NEW.started_at, NEW.duration_sec, NEW.is_counted, NEW.objection_types
    FROM calls WHERE id = NEW.call_id FOR SHARE;
    RETURN NEW;
END $$;

-- Any update of a scorecard runs copy_call_to_scorecard.
CREATE FUNCTION refresh_scorecard_of_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE scorecards SET owner_id = NULL WHERE call_id = NEW.id;
    RETURN NULL;
END $$;

CREATE FUNCTION refresh_scorecards_of_objections() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE scorecards SET owner_id = NULL WHERE call_id = ANY (ARRAY(SELECT call_id FROM inserted));
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER scorecards_copy_call_trigger BEFORE INSERT OR UPDATE ON scorecards FOR EACH ROW
    EXECUTE FUNCTION copy_call_to_scorecard();

CREATE TRIGGER calls_update_scorecard_trigger AFTER UPDATE ON calls FOR EACH ROW
    WHEN ((OLD.started_at, OLD.duration_sec, OLD.is_counted) <> (NEW.started_at, NEW.duration_sec, NEW.is_counted))
    EXECUTE FUNCTION refresh_scorecard_of_call();

-- An objection never changes, and is deleted only with its call.
CREATE TRIGGER objections_insert_scorecard_trigger AFTER INSERT ON objections
    REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION refresh_scorecards_of_objections();

UPDATE scorecards SET owner_id = NULL;

CREATE INDEX scorecards_counted_index ON scorecards (owner_id, started_at)
    INCLUDE (call_id, talk_ratio, question_rate, interruption_rate, open_question_ratio, overall, question_quality,
        commitment_language, longest_monologue_sec, rep_words_per_minute, response_latency_ms, objection_types)
    WHERE is_counted;

-- Index-only scans need a current visibility map.
ALTER TABLE scorecards SET (autovacuum_vacuum_insert_scale_factor = 0.01, autovacuum_vacuum_scale_factor = 0.02);

-- +goose Down
DROP FUNCTION copy_call_to_scorecard, refresh_scorecard_of_call, refresh_scorecards_of_objections CASCADE;
ALTER TABLE scorecards DROP question_rate, DROP interruption_rate;
ALTER TABLE scorecards DROP owner_id, DROP started_at, DROP duration_sec, DROP is_counted, DROP objection_types;
