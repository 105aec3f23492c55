DROP TABLE former_epochs;
