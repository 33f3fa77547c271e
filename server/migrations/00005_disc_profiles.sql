-- +goose Up
CREATE TABLE disc_profiles (
    contact_id        uuid PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
    d                 integer NOT NULL,
    i                 integer NOT NULL,
    s                 integer NOT NULL,
    c                 integer NOT NULL,
    primary_type      text NOT NULL,
    confidence        text NOT NULL,
    phrases           jsonb NOT NULL,
    based_on_call_ids jsonb NOT NULL,
    updated_at        timestamptz NOT NULL DEFAULT now(),
    CHECK (d + i + s + c = 100)
);

-- One row for each contact whose profile is behind its calls.
CREATE TABLE disc_recomputations (
    contact_id    uuid PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
    -- Changes with the contact's calls, which invalidates an attempt in flight.
    revision      uuid NOT NULL DEFAULT gen_random_uuid(),
    attempt_count integer NOT NULL DEFAULT 0,
    due_at        timestamptz NOT NULL DEFAULT now(),
    -- Set when no attempt remains.
    failed_at     timestamptz
);

CREATE INDEX disc_recomputations_due_index ON disc_recomputations (due_at) WHERE failed_at IS NULL;

-- Runs in the transaction that changes the call, so no change can be missed and
-- no profile outlives a call that it was based on.
-- +goose StatementBegin
CREATE FUNCTION invalidate_disc_profiles() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO disc_recomputations (contact_id)
    SELECT id FROM contacts
    WHERE id IN (
        CASE WHEN OLD.is_counted THEN OLD.contact_id END,
        CASE WHEN NEW.is_counted THEN NEW.contact_id END
    )
    ORDER BY id
    ON CONFLICT (contact_id) DO UPDATE
    SET revision = DEFAULT, attempt_count = DEFAULT, due_at = DEFAULT, failed_at = DEFAULT;

    DELETE FROM disc_profiles WHERE contact_id = OLD.contact_id AND based_on_call_ids ? OLD.id::text;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER calls_insert_disc_trigger AFTER INSERT ON calls FOR EACH ROW
    WHEN (NEW.is_counted)
    EXECUTE FUNCTION invalidate_disc_profiles();

CREATE TRIGGER calls_update_disc_trigger AFTER UPDATE ON calls FOR EACH ROW
    WHEN (OLD.is_counted <> NEW.is_counted OR (NEW.is_counted AND OLD.contact_id IS DISTINCT FROM NEW.contact_id))
    EXECUTE FUNCTION invalidate_disc_profiles();

CREATE TRIGGER calls_delete_disc_trigger AFTER DELETE ON calls FOR EACH ROW
    WHEN (OLD.is_counted)
    EXECUTE FUNCTION invalidate_disc_profiles();

-- +goose Down
DROP FUNCTION invalidate_disc_profiles CASCADE;
DROP TABLE disc_recomputations, disc_profiles;
