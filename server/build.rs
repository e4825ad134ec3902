fn main() {
    // `embed_migrations!` cannot tell Cargo that it reads this directory.
    println!("cargo::rerun-if-changed=migrations");
}
