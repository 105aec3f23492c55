fn main() {
    // `embed_migrations!` does not track its directory.
    println!("cargo::rerun-if-changed=migrations");
}
