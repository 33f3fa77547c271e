-- +goose Up
CREATE TABLE coach_threads (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mode       text NOT NULL,
    call_id    uuid REFERENCES calls ON DELETE CASCADE,
    title      text NOT NULL,
    last_query jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE INDEX coach_threads_owner_updated_index ON coach_threads (owner_id, updated_at DESC, id DESC);
CREATE INDEX coach_threads_call_index ON coach_threads (call_id);

CREATE TABLE coach_messages (
    id                  uuid PRIMARY KEY,
    thread_id           uuid NOT NULL REFERENCES coach_threads ON DELETE CASCADE,
    sequence_number     bigint GENERATED ALWAYS AS IDENTITY,
    role                text NOT NULL,
    text                text NOT NULL,
    suggested_questions jsonb NOT NULL,
    created_at          timestamptz NOT NULL
);

CREATE INDEX coach_messages_thread_index ON coach_messages (thread_id, sequence_number);

CREATE TABLE coach_citations (
    message_id uuid NOT NULL REFERENCES coach_messages ON DELETE CASCADE,
    position   integer NOT NULL,
    segment_id uuid NOT NULL REFERENCES transcript_segments ON DELETE CASCADE,
    PRIMARY KEY (message_id, position)
);

CREATE INDEX coach_citations_segment_index ON coach_citations (segment_id);

-- An answer repeats what it cites, so it is deleted with any of its segments.
-- +goose StatementBegin
CREATE FUNCTION delete_citing_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM coach_messages WHERE id = OLD.message_id;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER coach_citations_delete_message AFTER DELETE ON coach_citations
    FOR EACH ROW EXECUTE FUNCTION delete_citing_message();

-- +goose Down
DROP TABLE coach_citations, coach_messages, coach_threads;
DROP FUNCTION delete_citing_message;
