//! Business teams. Members spend the owner's balance while the owner is on Business.

mod invite_handlers;
mod invite_mail;
mod invite_queries;
mod member_handlers;
mod member_queries;

use std::time::Duration;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    catalog::{CATALOG, Plan},
    jobs,
    state::AppState,
};
pub use invite_queries::{PendingInvite, delete_received_invites, list_pending_invites};
pub use member_queries::find_user_team;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(3_600);

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
#[schema(as = TeamRole)]
pub enum Role {
    Individual,
    Owner,
    Member,
}

#[derive(Clone, Copy)]
pub struct TeamRow {
    pub id: Uuid,
    owner_id: Uuid,
}

impl TeamRow {
    pub fn get_role(self, member_id: Uuid) -> Role {
        if member_id == self.owner_id {
            Role::Owner
        } else {
            Role::Member
        }
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(member_handlers::get_team))
        .routes(routes!(member_handlers::remove_member))
        .routes(routes!(invite_handlers::create_invite))
        .routes(routes!(invite_handlers::accept_invite))
        .routes(routes!(invite_handlers::delete_invite))
}

pub fn start_workers(state: &AppState) {
    jobs::start_periodic_task(
        state,
        "invite cleanup",
        CLEANUP_INTERVAL,
        |state| async move {
            let mut connection = state.pool.acquire().await?;
            Ok(invite_queries::delete_expired_invites(&mut connection, None).await?)
        },
    );
}

/// Makes a Business subscriber the owner of a team. They keep a team that they already own, and
/// leave anyone else's.
pub async fn ensure_own_team(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    match member_queries::insert_team(connection, user_id).await? {
        Some(team_id) => member_queries::replace_membership(connection, user_id, team_id).await,
        None => Ok(()),
    }
}

fn get_seat_limit() -> i64 {
    CATALOG.get_plan(Plan::Business).seat_limit
}
