-- +goose Up
-- The distinct English stems of a text, without stop words. Punctuation is
-- removed first, or the parser would take "cost.We" for a host name.
CREATE FUNCTION extract_terms(input text) RETURNS text[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN tsvector_to_array(to_tsvector('english', regexp_replace(fold_text(input), '[^[:alnum:]]+', ' ', 'g')));

-- The words of a contact's name and company, and its owner's ID as one more word.
-- A query then needs no condition on owner_id, which the planner would prefer
-- to this index even for a user with 20,000 contacts.
CREATE FUNCTION extract_name_words(owner_id uuid, search_text text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN array_to_tsvector(
        array_remove(regexp_split_to_array(search_text COLLATE "default", '[^[:alnum:]]+'), '') || ('@' || owner_id::text));

CREATE INDEX contacts_name_words_index ON contacts USING gin (extract_name_words(owner_id, search_text))
    WITH (fastupdate = off);

-- The inverted index of the transcripts. It has one row for each term of a
-- call, so a common word costs a query one index entry per call, not one heap
-- fetch per segment. The empty term is in every segment, and counts them.
CREATE TABLE call_terms (
    call_id       uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    owner_id      uuid NOT NULL,
    segment_count integer NOT NULL GENERATED ALWAYS AS (cardinality(start_times)) STORED,
    term          text COLLATE "C" NOT NULL,
    -- The start_ms of each segment that holds the term.
    start_times   integer[] NOT NULL,
    PRIMARY KEY (call_id, term)
);

CREATE INDEX call_terms_owner_term_index ON call_terms (owner_id, term) INCLUDE (call_id, segment_count);

-- Index-only scans need a current visibility map.
ALTER TABLE call_terms SET (autovacuum_vacuum_insert_scale_factor = 0.01, autovacuum_vacuum_scale_factor = 0.02);

-- The ORDER BY makes concurrent parts of one call lock rows in the same order.
-- +goose StatementBegin
CREATE FUNCTION index_segments(segments transcript_segments[]) RETURNS void LANGUAGE sql AS $$
    INSERT INTO call_terms (call_id, owner_id, term, start_times)
    SELECT call_id, owner_id, term, array_agg(start_ms)
    FROM unnest(segments) AS segment, unnest(array_append(extract_terms(segment.text), '')) AS term
    GROUP BY call_id, owner_id, term
    ORDER BY call_id, term
    ON CONFLICT (call_id, term) DO UPDATE SET start_times = call_terms.start_times || excluded.start_times
$$;

CREATE FUNCTION index_inserted_segments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM index_segments(ARRAY(SELECT ROW(inserted.*)::transcript_segments FROM inserted));
    RETURN NULL;
END $$;

CREATE FUNCTION reindex_changed_calls() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    call_ids uuid[] := ARRAY(SELECT DISTINCT call_id FROM changed);
BEGIN
    DELETE FROM call_terms WHERE call_id = ANY (call_ids);
    PERFORM index_segments(ARRAY(
        SELECT segment FROM transcript_segments AS segment JOIN calls ON calls.id = segment.call_id
        WHERE segment.call_id = ANY (call_ids)));
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER transcript_segments_index_insert AFTER INSERT ON transcript_segments
    REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION index_inserted_segments();
CREATE TRIGGER transcript_segments_index_update AFTER UPDATE ON transcript_segments
    REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION reindex_changed_calls();
CREATE TRIGGER transcript_segments_index_delete AFTER DELETE ON transcript_segments
    REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION reindex_changed_calls();

-- +goose Down
DROP FUNCTION index_inserted_segments, reindex_changed_calls, index_segments CASCADE;
DROP TABLE call_terms;
DROP FUNCTION extract_terms, extract_name_words CASCADE;
