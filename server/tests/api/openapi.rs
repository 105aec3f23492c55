use senda_server::routes::create_openapi_document;

const SNAPSHOT_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[test]
fn openapi_snapshot_is_current() {
    let document = create_openapi_document().to_pretty_json().unwrap() + "\n";
    if std::env::var_os("UPDATE_OPENAPI").is_some() {
        std::fs::write(SNAPSHOT_PATH, &document).unwrap();
    }

    let snapshot = std::fs::read_to_string(SNAPSHOT_PATH).unwrap();

    assert!(
        snapshot == document,
        "openapi.json is stale; rewrite it with `UPDATE_OPENAPI=1 cargo test openapi`"
    );
}
