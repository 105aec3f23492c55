//! Scheduled maintenance.

use actix_web::web::Data;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::accounts::delete_unused_accounts;
use crate::auth::code::delete_expired_codes;
use crate::db::backup::create_backup;
use crate::server::AppState;

// Cron expressions start with seconds, and are in UTC.
const CLEANUP_SCHEDULE: &str = "0 */10 * * * *";
const BACKUP_SCHEDULE: &str = "0 17 3 * * *";

pub async fn start_scheduler(state: &Data<AppState>) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    scheduler
        .add(create_job(
            "cleanup",
            CLEANUP_SCHEDULE,
            state,
            remove_expired_data,
        )?)
        .await?;
    scheduler
        .add(create_job(
            "backup",
            BACKUP_SCHEDULE,
            state,
            back_up_database,
        )?)
        .await?;
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn remove_expired_data(state: Data<AppState>) -> anyhow::Result<()> {
    state.rate_limiters.remove_idle_entries();
    let (code_count, account_count) = state
        .database
        .write(|context| {
            Ok((
                delete_expired_codes(context.connection)?,
                delete_unused_accounts(context.connection)?,
            ))
        })
        .await?;
    tracing::info!(
        code_count,
        account_count,
        "removed expired codes and unused accounts"
    );
    Ok(())
}

pub async fn back_up_database(state: Data<AppState>) -> anyhow::Result<()> {
    if let Some(backup_config) = state.config.backup.clone() {
        let database_path = state.config.database_path.clone();
        let path =
            tokio::task::spawn_blocking(move || create_backup(&database_path, &backup_config))
                .await??;
        tracing::info!(path = %path.display(), "backup created");
    }
    Ok(())
}

fn create_job<F>(
    name: &'static str,
    schedule: &str,
    state: &Data<AppState>,
    task: fn(Data<AppState>) -> F,
) -> anyhow::Result<Job>
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let state = state.clone();
    Ok(Job::new_async(schedule, move |_, _| {
        let run = task(state.clone());
        Box::pin(async move {
            if let Err(error) = run.await {
                tracing::error!(job = name, ?error, "job failed");
            }
        })
    })?)
}
