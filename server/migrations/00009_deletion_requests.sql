-- +goose Up
CREATE TABLE deletion_requests (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- No foreign key, because the request outlives the user.
    user_id      uuid NOT NULL UNIQUE,
    status       text NOT NULL,
    requested_at timestamptz NOT NULL,
    completed_at timestamptz
);

CREATE INDEX deletion_requests_pending_index ON deletion_requests (requested_at) WHERE status = 'requested';

-- +goose Down
DROP TABLE deletion_requests;
