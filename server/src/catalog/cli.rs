//! The `catalog` subcommands. They can run while the server does.

use std::io::{self, Write};
use std::path::{Path, PathBuf};

use anyhow::Context;
use clap::Subcommand;

use super::models::MapSummary;
use super::{publishing, queries};
use crate::db::open_connection;

#[derive(Subcommand)]
pub enum CatalogCommand {
    /// Publish a map package, or a new version of it
    Import {
        /// The output directory of `npm run map:build`
        package_directory: PathBuf,
    },
    /// List the published maps
    List,
    /// Remove a map and its images. Phones keep their installed copies
    Remove { map_id: String },
}

pub fn run_command(command: CatalogCommand, data_directory: &Path) -> anyhow::Result<()> {
    let connection = &mut open_connection(data_directory)?;
    let output = match command {
        CatalogCommand::Import { package_directory } => {
            let outcome =
                publishing::import_package(connection, data_directory, &package_directory)
                    .with_context(|| format!("cannot import {}", package_directory.display()))?;
            if outcome.is_changed {
                format!(
                    "Imported {} as version {}.",
                    outcome.map_id, outcome.version
                )
            } else {
                format!(
                    "{} is unchanged at version {}.",
                    outcome.map_id, outcome.version
                )
            }
        }
        CatalogCommand::List => format_table(&queries::list_summaries(connection)?),
        CatalogCommand::Remove { map_id } => {
            publishing::remove_map(connection, data_directory, &map_id)?;
            format!("Removed {map_id}.")
        }
    };
    match writeln!(io::stdout(), "{output}") {
        // As in `catalog list | head`.
        Err(error) if error.kind() == io::ErrorKind::BrokenPipe => Ok(()),
        result => Ok(result?),
    }
}

fn format_table(summaries: &[MapSummary]) -> String {
    if summaries.is_empty() {
        return "The catalog is empty.".to_owned();
    }
    let id_width = summaries
        .iter()
        .map(|summary| summary.id.len())
        .fold("ID".len(), usize::max);
    let mut lines = vec![format!(
        "{:id_width$}  VERSION  FLOORS       SIZE  NAME",
        "ID"
    )];
    lines.extend(summaries.iter().map(|summary| {
        format!(
            "{:id_width$}  {:7}  {:6}  {:6.1} MB  {} ({})",
            summary.id,
            summary.version,
            summary.floor_count,
            summary.file_bytes as f64 / 1e6,
            summary.name,
            summary.place_name
        )
    }));
    lines.join("\n")
}
