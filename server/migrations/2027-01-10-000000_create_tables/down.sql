DROP TABLE backup_markers;
DROP TABLE deleted_epochs;
DROP TABLE sign_in_codes;
DROP TABLE records;
DROP TABLE devices;
DROP TABLE accounts;
