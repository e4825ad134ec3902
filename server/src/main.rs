use std::process::ExitCode;
use std::sync::Arc;

use clap::{Parser, Subcommand};
use hereabouts_server::application::{Application, build_runtime};
use hereabouts_server::clock::SystemClock;
use hereabouts_server::config::{Config, Environment};
use hereabouts_server::{http, logging};
use tokio::signal::unix::{SignalKind, signal};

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
    /// Print the OpenAPI document
    Openapi,
}

fn main() -> ExitCode {
    let result = match Arguments::parse().command {
        Command::Serve => run_server(),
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

fn print_openapi_document() -> anyhow::Result<()> {
    println!("{}", http::build_openapi_document().to_pretty_json()?);
    Ok(())
}
