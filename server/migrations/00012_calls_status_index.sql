-- +goose Up
-- Without it, a filter for a rare status reads every call of the user.
CREATE INDEX calls_owner_status_index ON calls (owner_id, status, started_at DESC, id DESC);

-- +goose Down
DROP INDEX calls_owner_status_index;
