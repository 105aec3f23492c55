//! Diesel's description of the tables that `migrations/` creates.

diesel::table! {
    accounts (id) {
        id -> BigInt,
        email -> Nullable<Text>,
        epoch -> Text,
        generation -> BigInt,
        revision -> BigInt,
        record_count -> BigInt,
        byte_count -> BigInt,
        entitled_until -> BigInt,
        created_at -> BigInt,
    }
}

diesel::table! {
    backup_markers (created_at) {
        created_at -> BigInt,
    }
}

diesel::table! {
    deleted_epochs (epoch) {
        epoch -> Text,
    }
}

diesel::table! {
    devices (token_hash) {
        token_hash -> Text,
        account_id -> BigInt,
    }
}

diesel::table! {
    former_epochs (account_id, epoch) {
        account_id -> BigInt,
        epoch -> Text,
    }
}

diesel::table! {
    records (account_id, record_key) {
        account_id -> BigInt,
        record_key -> Text,
        revision -> BigInt,
        body -> Text,
    }
}

diesel::table! {
    sign_in_codes (email) {
        email -> Text,
        code_hash -> Text,
        attempt_count -> BigInt,
        expires_at -> BigInt,
    }
}

diesel::joinable!(devices -> accounts (account_id));
diesel::joinable!(former_epochs -> accounts (account_id));
diesel::joinable!(records -> accounts (account_id));

diesel::allow_tables_to_appear_in_same_query!(accounts, devices, former_epochs, records);
