use std::process::ExitCode;
use std::sync::Arc;

use clap::{Parser, Subcommand};
use hereabouts_server::application::{Application, build_runtime};
use hereabouts_server::catalog::cli::{self, CatalogCommand};
use hereabouts_server::clock::SystemClock;
use hereabouts_server::config::{Config, Environment, read_data_directory};
use hereabouts_server::{http, logging};
use tokio::signal::unix::{SignalKind, signal};
use tracing::level_filters::LevelFilter;

/// The Hereabouts server. It is configured with HEREABOUTS_* environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Run the migrations, then the HTTP API and the relay
    Serve,
    /// Manage the map catalog
    #[command(subcommand)]
    Catalog(CatalogCommand),
    /// Print the OpenAPI document
    Openapi,
}

fn main() -> ExitCode {
    let result = match Arguments::parse().command {
        Command::Serve => run_server(),
        Command::Catalog(command) => run_catalog_command(command),
        Command::Openapi => print_openapi_document(),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn run_server() -> anyhow::Result<()> {
    let config = Config::from_environment(&Environment::from_process())?;
    logging::initialize_logging(config.log_level);

    build_runtime()?.block_on(async {
        let mut terminate_signal = signal(SignalKind::terminate())?;
        let mut interrupt_signal = signal(SignalKind::interrupt())?;
        let application = Application::start(config, Arc::new(SystemClock)).await?;
        tokio::select! {
            _ = terminate_signal.recv() => {}
            _ = interrupt_signal.recv() => {}
        }
        application.shut_down().await
    })
}

fn run_catalog_command(command: CatalogCommand) -> anyhow::Result<()> {
    logging::initialize_logging(LevelFilter::WARN);
    cli::run_command(command, &read_data_directory(&Environment::from_process())?)
}

fn print_openapi_document() -> anyhow::Result<()> {
    println!("{}", http::build_openapi_document().to_pretty_json()?);
    Ok(())
}
