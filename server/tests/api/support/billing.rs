//! Receipts, direct charges and the end of a period.

use chrono::{TimeDelta, Utc};
use jsonwebtoken::{EncodingKey, Header};
use khayal_server::{
    accounts,
    credits::{self, Charge, ChargeOutcome, ChargeReason, IdempotencyKey, PaidRequest},
    http::ApiError,
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Plan, RECEIPT_SECRET, TestClient, TestResponse, TestServer};

/// The claims of a new transaction whose period ends in `day_count` days.
pub fn build_receipt_claims(user_id: Uuid, plan: Plan, day_count: i64) -> Value {
    let period_end = Utc::now() + TimeDelta::days(day_count);
    json!({ "sub": user_id, "jti": Uuid::new_v4(), "plan": plan, "exp": period_end.timestamp() })
}

pub fn sign_receipt(claims: &Value, secret: &str) -> String {
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
}

impl TestClient {
    pub async fn assert_balance(&self, expected_plan: Plan, expected_credits: i64) {
        let account = self.get_json("/account").await;
        assert_eq!(account["plan"], json!(expected_plan), "{account}");
        assert_eq!(account["creditBalance"], expected_credits, "{account}");
    }

    pub async fn submit_receipt(&self, claims: &Value) -> TestResponse {
        let receipt = sign_receipt(claims, RECEIPT_SECRET);
        self.put("/account/entitlement", json!({ "receipt": receipt }))
            .await
    }

    /// Buys 30 days of `plan`, and returns the account.
    pub async fn purchase_plan(&self, plan: Plan) -> Value {
        self.purchase_days(plan, 30).await
    }

    pub async fn purchase_days(&self, plan: Plan, day_count: i64) -> Value {
        let claims = build_receipt_claims(self.user_id, plan, day_count);
        self.submit_receipt(&claims)
            .await
            .assert_success()
            .parse_json()
    }
}

impl TestServer {
    /// Charges `cost` as a feature would, and returns the job id.
    pub async fn charge_credits(&self, client: &TestClient, cost: i32) -> Result<Uuid, ApiError> {
        let job_id = Uuid::now_v7();
        let request = IdempotencyKey::new(job_id, "/test").identify_request(&cost);
        self.charge_request(client, &request, &[job_id], cost)
            .await?;
        Ok(job_id)
    }

    pub async fn charge_request(
        &self,
        client: &TestClient,
        request: &PaidRequest,
        job_ids: &[Uuid],
        cost_per_job: i32,
    ) -> Result<ChargeOutcome, ApiError> {
        let charge = Charge {
            user_id: client.user_id,
            request,
            reason: ChargeReason::Chat,
            job_ids,
            cost_per_job,
        };
        let mut transaction = self.pool.begin().await?;
        let outcome = credits::charge_credits(&mut transaction, charge).await?;
        transaction.commit().await?;
        Ok(outcome)
    }

    pub async fn refund_charge(&self, job_id: Uuid) {
        let mut connection = self.pool.acquire().await.unwrap();
        credits::refund_charge(&mut connection, job_id)
            .await
            .unwrap();
    }

    /// Spends everything above `credit_balance`.
    pub async fn set_credit_balance(&self, client: &TestClient, credit_balance: i64) {
        let cost = client.get_credit_balance().await - credit_balance;
        self.charge_credits(client, cost as i32).await.unwrap();
    }

    /// Moves the user's sign-up, period and receipts into the past, so that the period has just
    /// ended.
    pub async fn end_period(&self, client: &TestClient) {
        // Follows the server's lock order, so that it can run beside requests.
        let mut transaction = self.pool.begin().await.unwrap();
        accounts::lock_account_exclusively(&mut transaction, client.user_id)
            .await
            .unwrap();
        sqlx::query(
            "WITH shift AS (
                 SELECT greatest(period_end - now(), '0') + interval '1 millisecond' AS duration
                 FROM balances WHERE user_id = $1 FOR NO KEY UPDATE
             ), account AS (
                 UPDATE accounts SET created_at = created_at - duration
                 FROM shift WHERE user_id = $1
             ), receipt AS (
                 UPDATE receipts SET period_end = period_end - duration
                 FROM shift WHERE user_id = $1
             )
             UPDATE balances SET period_end = period_end - duration FROM shift WHERE user_id = $1",
        )
        .bind(client.user_id)
        .execute(&mut *transaction)
        .await
        .unwrap();
        transaction.commit().await.unwrap();
    }
}
