-- +goose Up
CREATE TABLE teams (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name       text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);

CREATE INDEX teams_created_by_index ON teams (created_by);

ALTER TABLE users ADD CONSTRAINT users_team_fkey FOREIGN KEY (team_id) REFERENCES teams;
CREATE INDEX users_team_index ON users (team_id);

CREATE TABLE invites (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id            uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    invited_by         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    email              text NOT NULL,
    code               text NOT NULL UNIQUE,
    status             text NOT NULL,
    expires_at         timestamptz NOT NULL,
    -- When the next attempt to mail it may start. Null once it has been sent.
    mail_due_at        timestamptz,
    mail_attempt_count integer NOT NULL DEFAULT 0
);

CREATE UNIQUE INDEX invites_pending_key ON invites (team_id, email) WHERE status = 'pending';
CREATE INDEX invites_team_index ON invites (team_id);
CREATE INDEX invites_invited_by_index ON invites (invited_by);
CREATE INDEX invites_email_index ON invites (email);
CREATE INDEX invites_mail_due_index ON invites (mail_due_at) WHERE mail_due_at IS NOT NULL;

CREATE TABLE shared_insights (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id          uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    author_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    call_id          uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    segment_start_ms integer,
    excerpt          jsonb,
    note             text NOT NULL CHECK (char_length(note) BETWEEN 1 AND 500),
    created_at       timestamptz NOT NULL
);

CREATE INDEX shared_insights_team_index ON shared_insights (team_id, created_at DESC, id DESC);
CREATE INDEX shared_insights_author_index ON shared_insights (author_id);
CREATE INDEX shared_insights_call_index ON shared_insights (call_id);

-- +goose Down
ALTER TABLE users DROP CONSTRAINT users_team_fkey;
DROP INDEX users_team_index;
DROP TABLE shared_insights, invites, teams;
