-- +goose Up
CREATE TABLE contacts (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    company    text,
    phone_e164 text NOT NULL,
    extension  text,
    email      text,
    notes      text,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX contacts_owner_number_key
    ON contacts (owner_id, phone_e164, coalesce(extension, ''));

CREATE TABLE blocked_numbers (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    phone_e164 text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (owner_id, phone_e164)
);

-- +goose Down
DROP TABLE blocked_numbers, contacts;
