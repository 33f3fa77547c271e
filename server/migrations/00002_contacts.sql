-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes case and accents, so that "jose" finds "José".
CREATE FUNCTION fold_text(input text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN lower(unaccent('unaccent'::regdictionary, input));

CREATE TABLE contacts (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name        text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    company     text,
    phone_e164  text NOT NULL,
    extension   text,
    email       text,
    notes       text,
    created_at  timestamptz NOT NULL DEFAULT now(),
    updated_at  timestamptz NOT NULL DEFAULT now(),
    -- Starts with the name, so it is also the sort key.
    search_text text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (fold_text(name || '  ' || coalesce(company, ''))) STORED
);

CREATE UNIQUE INDEX contacts_owner_number_key
    ON contacts (owner_id, phone_e164, coalesce(extension, ''));
CREATE INDEX contacts_owner_search_index ON contacts (owner_id, search_text, id) INCLUDE (phone_e164);

CREATE TABLE blocked_numbers (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    phone_e164 text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (owner_id, phone_e164)
);

-- +goose Down
DROP TABLE blocked_numbers, contacts;
DROP FUNCTION fold_text;
