mod invites;
mod lifecycle;
mod members;
mod seats;

use serde_json::{Value, json};

use crate::support::{Plan, TestClient, TestResponse, TestServer};

impl TestServer {
    /// Returns the owner and the one member of a new team.
    pub async fn create_team(&self) -> (TestClient, TestClient) {
        let owner = self.sign_in_user(Plan::Business).await;
        let member = self.add_member(&owner, Plan::Free).await;
        (owner, member)
    }

    async fn add_member(&self, owner: &TestClient, personal_plan: Plan) -> TestClient {
        let member = self.sign_in_user(personal_plan).await;
        member.join_team(owner).await.assert_success();
        member
    }
}

impl TestClient {
    pub async fn send_invite(&self, email: &str) -> TestResponse {
        self.post("/team/invites", json!({ "email": email })).await
    }

    pub async fn create_invite(&self, email: &str) -> Value {
        self.send_invite(email).await.assert_success().parse_json()
    }

    pub async fn accept_invite(&self, invite: &Value) -> TestResponse {
        self.post(&format!("{}/accept", build_invite_path(invite)), json!({}))
            .await
    }

    pub async fn remove_member(&self, member: &Self) -> TestResponse {
        self.delete(&format!("/team/members/{}", member.user_id))
            .await
    }

    async fn join_team(&self, owner: &Self) -> TestResponse {
        self.accept_invite(&owner.create_invite(&self.email).await)
            .await
    }

    async fn get_role(&self) -> Value {
        self.get_json("/account").await["role"].take()
    }
}

fn build_invite_path(invite: &Value) -> String {
    format!("/team/invites/{}", invite["id"].as_str().unwrap())
}
