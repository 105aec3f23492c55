-- Instants are epoch milliseconds.

CREATE TABLE accounts (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    email TEXT UNIQUE,
    epoch TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    generation BIGINT NOT NULL DEFAULT 0,
    revision BIGINT NOT NULL DEFAULT 0,
    record_count BIGINT NOT NULL DEFAULT 0,
    byte_count BIGINT NOT NULL DEFAULT 0,
    entitled_until BIGINT NOT NULL DEFAULT 0,
    created_at BIGINT NOT NULL
);

CREATE TABLE devices (
    token_hash TEXT PRIMARY KEY NOT NULL,
    account_id BIGINT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE
) WITHOUT ROWID;

CREATE INDEX devices_by_account ON devices (account_id);

-- `body` is the JSON form of `sync::records::Record`. `revision` has no index: an account has few
-- records and they are adjacent, whereas an index would add a page to every push.
CREATE TABLE records (
    account_id BIGINT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    record_key TEXT NOT NULL,
    revision BIGINT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (account_id, record_key)
) WITHOUT ROWID;

CREATE TABLE sign_in_codes (
    email TEXT PRIMARY KEY NOT NULL,
    code_hash TEXT NOT NULL,
    attempt_count BIGINT NOT NULL,
    expires_at BIGINT NOT NULL
) WITHOUT ROWID;

-- All that remains of a deleted account. It tells a linked device not to upload its records again.
CREATE TABLE deleted_epochs (
    epoch TEXT PRIMARY KEY NOT NULL
) WITHOUT ROWID;

-- Has a row only in a backup file. A server that starts on such a file replaces every epoch.
CREATE TABLE backup_markers (
    created_at BIGINT PRIMARY KEY NOT NULL
);
