-- +goose Up
CREATE TABLE users (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_subject        text NOT NULL UNIQUE,
    email               text NOT NULL UNIQUE,
    email_verified_at   timestamptz,
    password_hash       text NOT NULL DEFAULT '',
    display_name        text NOT NULL DEFAULT '',
    role                text NOT NULL DEFAULT 'rep',
    methodology         text NOT NULL DEFAULT 'general',
    region              text,
    consent_accepted_at timestamptz,
    team_id             uuid,
    team_role           text,
    team_joined_at      timestamptz,
    -- True from "Delete my data" until erasure removes the row.
    is_disabled         boolean NOT NULL DEFAULT false,
    created_at          timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE auth_sessions (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    installation_id    uuid NOT NULL,
    device_name        text NOT NULL,
    last_used_token_id uuid NOT NULL,
    created_at         timestamptz NOT NULL,
    last_used_at       timestamptz NOT NULL,
    UNIQUE (user_id, installation_id)
);

CREATE INDEX auth_sessions_last_used_index ON auth_sessions (last_used_at);

CREATE TABLE social_identities (
    issuer  text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);

CREATE INDEX social_identities_user_index ON social_identities (user_id);

CREATE TABLE email_codes (
    id            uuid PRIMARY KEY,
    email_digest  bytea NOT NULL,
    purpose       text NOT NULL,
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    attempt_count integer NOT NULL,
    enqueued_at   timestamptz NOT NULL,
    sent_at       timestamptz,
    expires_at    timestamptz NOT NULL,
    UNIQUE (email_digest, purpose)
);

-- +goose Down
DROP TABLE email_codes, social_identities, auth_sessions, users;
