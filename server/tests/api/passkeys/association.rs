use serde_json::json;
use sqlx::PgPool;

use super::device::{PasskeyDevice, Platform};
use crate::support::{Plan, start_test_server_with};

#[sqlx::test]
async fn accepts_android_app_that_asset_links_publish(pool: PgPool) {
    let origins =
        "https://app.example.com, android:apk-key-hash:FG3pg8VzBlDY7rmVLzT8ZBagg0LmHb6oigSWsj_PROU";
    let server = start_test_server_with(pool, &[("PASSKEY_ORIGINS", Some(origins))]).await;
    let statements = server
        .create_anonymous_client()
        .get_json("/.well-known/assetlinks.json")
        .await;
    let target = &statements[0]["target"];
    assert_eq!(target["package_name"], "com.khayal.app");
    let certificate_fingerprint = target["sha256_cert_fingerprints"][0]
        .as_str()
        .unwrap()
        .to_owned();
    let device = PasskeyDevice::new(Platform::Android {
        certificate_fingerprint,
    });

    device
        .register_passkey(&server.sign_in_user(Plan::Free).await)
        .await;

    device.sign_in(&server).await.assert_success();
}

#[sqlx::test]
async fn publishes_apple_app_ids(pool: PgPool) {
    let app_id = "ABCDE12345.com.khayal.app";
    let server = start_test_server_with(pool, &[("PASSKEY_APPLE_APP_IDS", Some(app_id))]).await;
    let client = server.create_anonymous_client();

    let association = client
        .get_json("/.well-known/apple-app-site-association")
        .await;

    assert_eq!(
        association,
        json!({ "webcredentials": { "apps": [app_id] } })
    );
}
