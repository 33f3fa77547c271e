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
    created_at          timestamptz NOT NULL DEFAULT now()
);

-- +goose Down
DROP TABLE users;
