-- Epochs that an offline device of the account may still hold: the account's own from before a
-- restore, and those of accounts merged into it. They join `deleted_epochs` when it is deleted.
CREATE TABLE former_epochs (
    account_id BIGINT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    epoch TEXT NOT NULL,
    PRIMARY KEY (account_id, epoch)
) WITHOUT ROWID;
